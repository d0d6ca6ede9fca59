# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - dead-squirrel at 47.512671, 19.048969
  - a via point at 47.509900, 19.047400
  - ushanka-returns at 47.509357, 19.045336
  - a via point at 47.506200, 19.047470
  - lunar-rover at 47.505784, 19.052240
  - axe at 47.505012, 19.049993
  - kermit at 47.503881, 19.050233
  - money-blower at 47.503408, 19.052584
  - a via point at 47.501200, 19.052880
  - a via point at 47.500450, 19.050500
  - a via point at 47.501100, 19.048300
  - pinocchio at 47.500769, 19.046013, seen from 47.500700, 19.046240
  - dirty-fred at 47.500170, 19.045980
  - a via point at 47.500610, 19.047000
  - a via point at 47.499600, 19.047700
  - balloon-dog at 47.497368, 19.047444
  - mr-beans-teddy at 47.497455, 19.051484
stops:
  dead-squirrel: 47.512697, 19.048990
  ushanka-returns: 47.509327, 19.045566
  lunar-rover: 47.505760, 19.052235
  axe: 47.505052, 19.049960
  kermit: 47.503882, 19.050248
  money-blower: 47.503367, 19.052651
  pinocchio: 47.500701, 19.046246
  dirty-fred: 47.500160, 19.045914
  balloon-dog: 47.497372, 19.047457
  mr-beans-teddy: 47.497394, 19.051501
legs:
  - paths:
      - street: Szent István körút
        line: qf}ryA{`tic@wAlF
        junctions: "1"
      - street: Falk Miksa utca
        line: ii}ryAmysic@pEhAviAbXdr@lPvq@bP
        junctions: 0 2 3 4
      - street: Markó utca
        line: arwryAm{qic@cCbYSbC_Dv^Gj@Eh@yEri@gAhDOtBy@tA
        junctions: 0 1 4 6 7 9
      - street: Id. Antall József rakpart
        line: sgxryAmdnic@x@tC?`C
        junctions: 0 2
      - street: Széchenyi rakpart
        line: yexryAu{mic@hAT
        junctions: 0 1
      - street: Id. Antall József rakpart
        line: ocxryA_{mic@b@tC
        junctions: "0"
      - street: Széchenyi rakpart
        line: kbxryAivmic@~@^xg@jH
      - street: Kossuth Lajos tér
        ground: square
        line: qwvryA}kmic@rB`@
  - paths:
      - street: Kossuth Lajos tér
        ground: square
        line: "}svryA{jmic@lP~CzD?"
      - ground: steps
        line: s|uryA{emic@xB?
      - street: Kossuth Lajos tér
        ground: square
        line: yxuryA{emic@j@HTuA`HtA?_Ab@mLdBTb@aFZuFj@mO
        junctions: 1 2 6
      - ground: steps
        line: _furyAosnic@\kI
        junctions: "1"
      - street: Kossuth Lajos tér
        ground: square
        line: aeuryA{}nic@rDaHnAy[fAe\fDKfFIzt@iAfMCh`@GbWo@xRe@j@_GZkChCmLgA_Bc@H
        junctions: 0 2 3 5 6 8 10 13 15
      - street: Vértanúk tere
        ground: square
        line: syoryAocric@aF_z@
        junctions: "0"
      - line: u`pryAo~sic@rBaH
        junctions: "1"
      - street: Báthory utca
        line: a}oryAqgtic@uAmSeBe^[uG]wFeDsq@gAmTy@cO
        junctions: 0 2 3 4 5 7
      - street: Hold utca
        line: _npryAycyic@dKiC|DkFjBaEtAwLXkG
        junctions: 0 2
  - paths:
      - street: Hold utca
        line: _uoryAukzic@YjGuAvLkB`E
        junctions: "3"
      - street: Aulich utca
        line: "{{oryAooyic@jp@hv@fAtA"
        junctions: 0 1 2
      - street: Szabadság tér
        ground: square
        line: ghnryAouwic@|AtB
        junctions: 0 1
      - street: Szabadság tér
        line: ienryAyqwic@mB~Ew@`De@jD[jE?~CF`FZ~Ex@`FZjA
        junctions: 0 1 5 6 7
  - paths:
      - street: Szabadság tér
        line: whnryAo}uic@j@tB|AhDhCvD
        junctions: 2 3
      - street: Szabadság tér
        ground: square
        line: c`nryAwnuic@~HmR`EtC`FHxEkCfCuFlD_@zWgD
        junctions: 0 1 3 5 6
  - paths:
      - street: Szabadság tér
        ground: square
        line: s_lryAoovic@tBYt\kE
        junctions: 1 2
      - street: Szabadság tér
        line: g~jryAuvvic@}Ao[O_D
        junctions: 0 1 2
      - street: Szabadság tér
        ground: square
        line: uakryAexwic@zIkA`AIdBU
        junctions: 0 1 2 3
      - street: Szabadság tér
        line: qqjryAq{wic@aAmPq@uFTaGkEu_A
        junctions: 0 2 3 4
      - street: Hold utca
        line: "{zjryAm}zic@}AaEs@eA"
        junctions: "0"
  - paths:
      - street: Hold utca
        line: m_kryAue{ic@r@dA|A`E
        junctions: "2"
      - street: Hercegprímás utca
        line: "{zjryAm}zic@`TuCbd@aG|fA_P`BW|RkC"
        junctions: 0 1 2 4 5
      - street: Szent István tér
        ground: square
        line: wafryAi`|ic@xEt}@?t@tHu@
        junctions: 0 2 3
      - street: Zrínyi utca
        line: gqeryAsazic@zBj_AhBda@xAz[|Ab^Ft@T`G
        junctions: 0 1 4 6
      - street: Nádor utca
        line: kceryAiytic@ks@jJ
        junctions: 0 1
      - street: Vigyázó Ferenc utca
        line: wwfryA}mtic@zDdw@dBh]zBfc@F~A
        junctions: 0 2 4
      - street: Széchenyi István tér
        line: qjfryAeppic@mBh@
        junctions: "0"
      - street: Vigyázó Ferenc utca
        line: _nfryA{npic@LjDTjE
        junctions: "1"
      - line: "{lfryAccpic@vAd[p@lOdB~@`Ah@|A`A"
        junctions: 1 3 4
      - street: Széchenyi István tér
        line: k`fryAcqnic@fAk@`CiAf@Q
        junctions: "1"
  - paths:
      - street: Széchenyi István tér
        line: yxeryAkunic@g@PaChA
        junctions: "2"
      - ground: steps
        line: c~eryAornic@TjA
        junctions: "0"
      - line: m}eryAcpnic@Dr@TjAT~@LjA
        junctions: 1 4
      - street: Széchenyi István tér
        line: m{eryAwgnic@zBkA
        junctions: "0"
      - ground: steps
        line: qweryAcjnic@fAi@
      - line: iueryAmknic@fAtGTtBTjB?jC
        junctions: 1 4
      - street: Id. Antall József rakpart
        line: uqeryAiwmic@|WwGv@Q
        junctions: "0"
  - paths:
      - street: Id. Antall József rakpart
        line: _wdryAs`nic@w@P}WvG
        junctions: "2"
      - line: uqeryAiwmic@?kCUkBUuBgAuG
        junctions: 0 3
      - ground: steps
        line: iueryAmknic@gAh@
      - street: Széchenyi István tér
        line: qweryAcjnic@{BjA
        junctions: "1"
      - line: m{eryAwgnic@MkAU_AUkAEs@
        junctions: 0 3
      - ground: steps
        line: m}eryAcpnic@UkA
        junctions: "1"
      - street: Széchenyi István tér
        line: c~eryAornic@`CiAf@QdMoE
        junctions: 0 3
      - line: sjeryA{{nic@OuA
        junctions: 0 1
      - street: Széchenyi István tér
        line: ckeryAq~nic@gAaIuA_DoAwJc@wGBmAH}Dj@kE]_D~E_AbC_@rDaAdG_AdNkCpGiB`FkBPIrHkD`HuEjGwEhCiBfFaDjGuC~EIpC^dDjCvCjG|AjDvCtK
        junctions: 0 8 10 12 19 22 26 28
      - street: Eötvös tér
        line: inaryAuhqic@hCtBdBt@tAJr@_@
        junctions: 0 3 4
      - street: Széchenyi István tér
        line: obaryA}cqic@b@tB
        junctions: 0 1
      - street: Eötvös tér
        line: kaaryAg`qic@tAu@
        junctions: 0 1
      - street: Széchenyi István tér
        line: u~`ryA}aqic@pCjN
        junctions: 0 1
      - street: Eötvös tér
        ground: square
        line: cz`ryAqrpic@nHJzIHbJuD
        junctions: 0 2
      - street: Belgrád rakpart
        line: sz_ryAqwpic@tHuCdGyC
        junctions: "1"
  - paths:
      - street: Belgrád rakpart
        line: wh_ryAaaqic@fj@kX
        junctions: "1"
      - street: Wekerle Sándor utca
        line: o}}qyAmzqic@[_B{Igd@yQ}u@{BuA
        junctions: 0 2 4
      - street: Dorottya utca
        line: "}__ryAi|tic@|AaEvYoY"
        junctions: 0 2
      - street: Vörösmarty tér
        ground: square
        line: gb~qyA{|uic@oAkEoOqg@uDj@q@mLsG~@
        junctions: 0 4 5
      - street: Harmincad utca
        line: ce_ryA{uwic@_D}f@
        junctions: "0"
