# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - theodor-herzl at 47.495792, 19.059304
  - a via point at 47.499900, 19.062900
  - rezso-seress at 47.499829, 19.065861
  - diver at 47.498981, 19.070747
  - fourteen-carat-car at 47.503674, 19.072577
  - a via point at 47.505200, 19.071200
  - hanna-szenes at 47.505519, 19.071756
  - garfield at 47.504294, 19.075844
  - noahs-ark at 47.503591, 19.078912
  - a via point at 47.504000, 19.080500
  - winnie-the-pooh at 47.507679, 19.078633
stops:
  theodor-herzl: 47.495794, 19.059275
  rezso-seress: 47.499864, 19.065924
  diver: 47.499020, 19.070700
  fourteen-carat-car: 47.503715, 19.072650
  hanna-szenes: 47.505509, 19.071739
  garfield: 47.504333, 19.075806
  noahs-ark: 47.503580, 19.078923
  winnie-the-pooh: 47.507781, 19.078532
legs:
  - paths:
      - street: Károly körút
        line: cf|qyAuchjc@cF[qJd\
        junctions: 1 2
      - street: Dob utca
        line: yx|qyAkggjc@sy@maAoj@sq@uD_E_PyQ{c@eg@sd@gh@a[e_@
        junctions: 0 1 2 3 4 5 7
      - street: Klauzál tér
        line: e|cryA{fojc@kZw]cM{NsDuDaAiA
        junctions: 0 1 3 4
      - street: Dob utca
        line: kmeryAo}pjc@q@uAyXin@
        junctions: 0 2
      - street: Akácfa utca
        line: whfryAoorjc@fcAwrA
        junctions: "0"
  - paths:
      - street: Akácfa utca
        line: oddryAgcujc@fb@ij@hC_DtAuBpuAutBbBuC
        junctions: 2 5
      - street: Dohány utca
        line: q``ryAsqzjc@y@aByd@iy@_DuFmFwFU_@aAuBgAkBk@iA_A_BeBkDqNq[
        junctions: 0 2 3 4 6 9 10
  - paths:
      - street: Dohány utca
        line: wobryAwm~jc@gB_Eyd@_`AmIcQ
        junctions: 1 2 3
      - street: Almássy utca
        line: gcdryA{fakc@{IHqn@t@gA?
        junctions: 0 3
      - street: Almássy tér
        ground: square
        line: "}_fryA{dakc@o`@T"
        junctions: 0 1
      - street: Almássy tér
        line: magryAedakc@}eAh@
        junctions: 0 1
      - street: Wesselényi utca
        line: khiryA{bakc@uWgj@eNo]uA_D
        junctions: 0 1 3
      - street: Izabella utca
        line: "}rjryAsqckc@{B~Ck]~c@"
        junctions: "0"
  - paths:
      - street: Izabella utca
        line: eukryAsgbkc@gY`_@aC`Dq@~@eBjCoq@taA
        junctions: 1 3 5
      - street: Jósika utca
        line: wjnryAmy~jc@sHoOsRm`@
        junctions: 0 2
      - street: Rózsa utca
        line: _horyAkk`kc@tAiB
        junctions: "0"
  - paths:
      - street: Rózsa utca
        line: ieoryAun`kc@dEwFlm@u{@R_@nj@a|@`RmYtAaC
        junctions: 1 3 4 6
      - street: Wesselényi utca
        line: ynkryAuoekc@gAuCi[_y@_DaI
        junctions: 0 3
      - street: Dembinszky utca
        line: krlryAmxgkc@uA_EiAwC_AiCmAkD
        junctions: "0"
  - paths:
      - street: Dembinszky utca
        line: y{lryA{lhkc@wh@e{AgAkCaMe^
        junctions: 1 2 3
      - street: Bethlen Gábor utca
        line: "{unryAsllkc@jn@qj@~[oY"
        junctions: 0 1 2
      - street: Bethlen Gábor tér
        ground: square
        line: oilryAurnkc@b_@jI
        junctions: 0 1
      - street: István utca
        line: kikryAihnkc@kBkF
        junctions: "0"
  - paths:
      - street: István utca
        line: wlkryAuonkc@yEwM}A_EgKe[oAkDoTgn@
        junctions: 2 3 5
      - street: Nefelejcs utca
        line: wzlryAguqkc@sm@fm@cn@rm@qn@|m@yn@fn@
        junctions: 0 1 2 3 4
      - street: Damjanich utca
        line: "{wrryAezkkc@cS}k@iFcO"
        junctions: "0"
