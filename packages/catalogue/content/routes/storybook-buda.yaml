# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - mekk-elek at 47.506803, 19.025449
  - buda-dog-market at 47.507168, 19.031716
  - a via point at 47.508500, 19.035620
  - paddington-and-bear at 47.509062, 19.035873
  - a via point at 47.509080, 19.038500
  - a via point at 47.510800, 19.039550
  - a via point at 47.514700, 19.039790
  - wind-up-trabant at 47.514878, 19.039494, seen from 47.514880, 19.039800
stops:
  mekk-elek: 47.506776, 19.025502
  buda-dog-market: 47.507131, 19.031714
  paddington-and-bear: 47.509160, 19.035878
  wind-up-trabant: 47.514881, 19.039796
legs:
  - paths:
      - street: Vérmező út
        line: otqryA{dfhc@u\_`@uWmX
        junctions: "2"
      - street: Széna tér
        line: "{jsryAi_hhc@tAaFx@_C"
        junctions: 0 1
      - street: Vérmező út
        line: kfsryAkjhhc@sBuBoCwC
        junctions: 1 2
      - street: Széna tér
        line: onsryAyrhhc@nA_DjBkEoMmUiEaK
        junctions: 0 3
      - street: Hattyú utca
        line: m}sryAu`jhc@bGq_@|AkKbCcQRuC
        junctions: "3"
      - street: Fiáth János utca
        line: smsryAmdlhc@}A_@
        junctions: "1"
      - street: Hattyú utca
        line: qpsryAmelhc@bLipBjLk~@r@kE
        junctions: 0 1 2 3
      - street: Batthyány utca
        line: mtrryAo|qhc@nAkBtA_@nA~@x@jCFsM
        junctions: 0 4
  - paths:
      - street: Batthyány utca
        line: ujrryAcirhc@DeG
        junctions: "1"
      - street: Hattyú utca
        line: ojrryAiqrhc@fAmS
        junctions: 0 1
      - street: Kapás utca
        line: ghrryAweshc@yBkAkb@mU}A_A
        junctions: 0 1 3
      - street: Csalogány utca
        line: krsryAq`thc@Mge@aAaKSmNLcTDaJTkNr@}g@DmR?aJ
        junctions: 0 1 4 5 8 9
      - street: Medve utca
        line: krsryAiyyhc@mDImg@aCm_@iBaHK
        junctions: 0 3 4
      - street: Vitéz utca
        line: wivryAkazhc@F_K
        junctions: "0"
  - paths:
      - street: Vitéz utca
        line: oivryAkmzhc@p@mfA?k@
        junctions: 1 2
      - street: Nagy Imre tér
        line: "}gvryAev|hc@|AmnADaC"
        junctions: 0 2
      - street: Vitéz utca
        line: ydvryAui_ic@?uCB{Af@ub@
        junctions: 0 3
      - street: Bem rakpart
        line: mcvryA}t`ic@uA?cfAiAk@?
        junctions: 0 2 3
      - street: Kacsa utca
        line: snxryAgw`ic@GaE?uB?_A?_B?aC
        junctions: 0 1 2 5
      - line: "{nxryAajaic@?iA"
        junctions: 0 1
      - street: Bem rakpart
        line: "{nxryAklaic@e`@Owc@OkSUcEIeSu@y@?{Fk@{BIuM_Bum@aI{PkAeBIuF_@sI_@U^"
        junctions: 0 3 6 14
      - line: ov_syAobbic@?^?H
        junctions: 1 2
      - street: Bem rakpart
        line: ov_syAeabic@eBJyBH{BHeBJiEUqEi@sBa@
        junctions: 0 4 6
      - street: Árpád fejedelem útja
        line: au`syA{bbic@wA?
      - ground: passage
        line: yw`syA{bbic@}JTiFJ
      - street: Árpád fejedelem útja
        line: akasyAyabic@q@K]?i@?EA
        junctions: "2"
