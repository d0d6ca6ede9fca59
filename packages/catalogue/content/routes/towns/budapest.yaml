# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - chief-worm at 47.502405, 19.039920
  - sad-tank at 47.505437, 19.039480
  - rubiks-cube at 47.504768, 19.039665
  - checkered-eared-rabbit at 47.497577, 19.038758
  - no-compote at 47.494984, 19.043118
  - ratatouille-rat at 47.490246, 19.047088, seen from 47.490400, 19.046980
  - swinging-vuk at 47.489123, 19.046878
  - buda-dog-market at 47.507168, 19.031716
  - mekk-elek at 47.506803, 19.025449
  - paddington-and-bear at 47.509062, 19.035873
  - wind-up-trabant at 47.514878, 19.039494, seen from 47.514880, 19.039800
  - queen-elizabeth at 47.511672, 19.024423
  - pasaret-florists at 47.523510, 18.993081
  - in-vino-veritas at 47.532907, 19.039555
  - chuck-norris at 47.604961, 19.096959
  - dead-squirrel at 47.512671, 19.048969
  - ushanka-returns at 47.509357, 19.045336
  - axe at 47.505012, 19.049993
  - kermit at 47.503881, 19.050233
  - susu-dragon at 47.503660, 19.049671
  - lunar-rover at 47.505784, 19.052240
  - money-blower at 47.503408, 19.052584
  - mr-beans-teddy at 47.497455, 19.051484
  - balloon-dog at 47.497368, 19.047444
  - dirty-fred at 47.500170, 19.045980
  - pinocchio at 47.500769, 19.046013, seen from 47.500700, 19.046240
  - skala-kope at 47.509954, 19.056062
  - theodor-herzl at 47.495792, 19.059304
  - diver at 47.498981, 19.070747
  - fourteen-carat-car at 47.503674, 19.072577
  - noahs-ark at 47.503591, 19.078912
  - hanna-szenes at 47.505519, 19.071756
  - rezso-seress at 47.499829, 19.065861
  - winnie-the-pooh at 47.507679, 19.078633
  - garfield at 47.504294, 19.075844
  - miksa-roth at 47.503442, 19.081112
  - harry-houdini at 47.498796, 19.058141
  - meerkat at 47.484105, 19.078593
  - franz-joseph at 47.486266, 19.055722
  - lisa-simpson at 47.484656, 19.059268, seen from 47.484640, 19.059160
  - headphones at 47.469900, 19.071124
  - brewery-horses at 47.490968, 19.146960
  - yoda at 47.483473, 19.053841
  - footprint at 47.469740, 19.063913
  - leo-and-fred at 47.465443, 19.063025
  - russian-warship at 47.535783, 19.058104
  - stalins-boots at 47.512450, 19.080041
  - urinal at 47.516117, 19.081712
  - vilmos-zsigmondy at 47.517695, 19.082479
  - dr-bubo at 47.517375, 19.087522
  - lucky-saint-nicholas at 47.511039, 19.202896
  - franz-liszt-airport at 47.433150, 19.261689
stops:
  chief-worm: 47.502405, 19.039920
  sad-tank: 47.505439, 19.039528
  rubiks-cube: 47.504746, 19.039668
  checkered-eared-rabbit: 47.497575, 19.038753
  no-compote: 47.494967, 19.043070
  ratatouille-rat: 47.490399, 19.046978
  swinging-vuk: 47.489130, 19.046882
  buda-dog-market: 47.507131, 19.031714
  mekk-elek: 47.506776, 19.025502
  paddington-and-bear: 47.509160, 19.035878
  wind-up-trabant: 47.514881, 19.039796
  queen-elizabeth: 47.511684, 19.024476
  pasaret-florists: 47.523504, 18.993092
  in-vino-veritas: 47.532904, 19.039740
  dead-squirrel: 47.512697, 19.048990
  ushanka-returns: 47.509327, 19.045566
  axe: 47.505052, 19.049960
  kermit: 47.503882, 19.050248
  susu-dragon: 47.503675, 19.049840
  lunar-rover: 47.505760, 19.052235
  money-blower: 47.503367, 19.052651
  mr-beans-teddy: 47.497394, 19.051501
  balloon-dog: 47.497372, 19.047457
  dirty-fred: 47.500160, 19.045914
  pinocchio: 47.500701, 19.046246
  skala-kope: 47.509918, 19.056081
  theodor-herzl: 47.495794, 19.059275
  diver: 47.499020, 19.070700
  fourteen-carat-car: 47.503715, 19.072650
  noahs-ark: 47.503580, 19.078923
  hanna-szenes: 47.505509, 19.071739
  rezso-seress: 47.499864, 19.065924
  winnie-the-pooh: 47.507781, 19.078532
  garfield: 47.504333, 19.075806
  miksa-roth: 47.503536, 19.081320
  harry-houdini: 47.498898, 19.058307
  meerkat: 47.484093, 19.078626
  franz-joseph: 47.486250, 19.055740
  lisa-simpson: 47.484638, 19.059157
  headphones: 47.469993, 19.071046
  yoda: 47.483475, 19.053796
  footprint: 47.469814, 19.063920
  leo-and-fred: 47.465444, 19.063022
  russian-warship: 47.535813, 19.058114
  stalins-boots: 47.512469, 19.079583
  urinal: 47.516116, 19.081714
  vilmos-zsigmondy: 47.517693, 19.082464
  dr-bubo: 47.517382, 19.087479
routes:
  - route: kermit to susu-dragon
    paths:
      - street: Szabadság tér
        ground: square
        line: s_lryAoovic@tBY
        junctions: "1"
      - line: "}{kryAipvic@LtCFjC"
        junctions: 0 1 2
      - street: Szabadság tér
        ground: square
        line: g{kryAggvic@p@?
        junctions: "0"
      - line: uykryAggvic@b@Tb@^\t@L~@
        junctions: "4"
      - street: Szabadság tér
        ground: square
        line: avkryA{avic@lIkA
        junctions: 0 1
      - line: skkryAgdvic@FtA?jBOjB[tB
        junctions: 0 4
      - street: Szabadság tér
        line: wlkryAcwuic@}Db@
        junctions: "0"
  - route: sad-tank to rubiks-cube
    paths:
      - street: Bem rakpart
        line: "}`oryAoqaic@jBGt\\uAfA?T?xE_@"
        junctions: 3 4 5
      - line: cvmryAmuaic@?_@
        junctions: "0"
      - ground: steps
        line: cvmryAmvaic@?I
        junctions: "1"
      - street: Bem rakpart
        line: cvmryAwvaic@D?
        junctions: "0"
      - ground: steps
        line: "}umryAwvaic@N?"
      - line: mumryAwvaic@EoB
  - route: dirty-fred to pinocchio
    paths:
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
        line: c~eryAornic@`CiAf@Q
        junctions: "0"
  - route: axe to kermit
    paths:
      - street: Szabadság tér
        line: whnryAo}uic@j@tB|AhDhCvD
        junctions: 2 3
      - street: Szabadság tér
        ground: square
        line: c`nryAwnuic@~HmR`EtC`FHxEkCfCuFlD_@zWgD
        junctions: 0 1 3 5 6
  - route: axe to susu-dragon
    paths:
      - street: Szabadság tér
        ground: square
        line: c`nryAwnuic@~CtC
        junctions: 0 1
      - street: Szabadság tér
        line: c{mryAajuic@`C~AlD~@~CTbEHzDS`HkAnOkBr@s@ZuA
        junctions: 0 3 4 5 6
      - line: qdlryAwnuic@FaA
      - street: Szabadság tér
        line: idlryAypuic@Li@b@IvHkAhEe@
        junctions: "1"
  - route: axe to lunar-rover
    paths:
      - street: Szabadság tér
        line: whnryAo}uic@[kAy@aF[_FGaF?_DZkEd@kDv@aDlB_F
        junctions: 2 3 4 8 9
      - street: Szabadság tér
        ground: square
        line: ienryAyqwic@}AuB
        junctions: 0 1
      - street: Aulich utca
        line: ghnryAouwic@gAuAkp@iv@
        junctions: 0 1 2
      - street: Hold utca
        line: "{{oryAooyic@jBaEtAwLXkG"
        junctions: "0"
  - route: ratatouille-rat to swinging-vuk
    paths:
      - street: Szent Gellért rakpart
        line: "}tqqyAccpic@xCuC`[{`@"
        junctions: "2"
      - line: atpqyAuiqic@b@`Ab@hATj@`AhCb@jAp@~AbCvPvEnRr@rApElI`AtAtAhBfA`B
        junctions: 0 1 5 6 7 8 9 10 11 12 13
      - street: Szent Gellért rakpart
        line: iroqyA{~nic@pCwKxEwKh@wC
        junctions: "0"
  - route: noahs-ark to miksa-roth
    paths:
      - street: István utca
        line: wlkryAuonkc@yEwM}A_EgKe[oAkDoTgn@
        junctions: 2 3 5
      - street: Nefelejcs utca
        line: wzlryAguqkc@tKqK`c@ub@
        junctions: "0"
  - route: urinal to vilmos-zsigmondy
    paths:
      - line: g|csyAc~skc@{CqBoHkDkGkB}AuBgA_CaAkCy@_Dc@R
        junctions: 3 7
      - ground: steps
        line: e}dsyA{ztkc@c@^
      - line: i~dsyA{ytkc@gAj@aCh@
      - street: Konrad Adenauer út
        line: sdesyAewtkc@sBxQ
        junctions: "1"
      - street: Kós Károly sétány
        line: ghesyAkdtkc@sBkGaCaJ}R}i@
        junctions: 0 1 2 3
      - line: "{cfsyAwbvkc@eB~C{B`DmD~BsIvEyB\\"
        junctions: 0 1 2
  - route: kermit to money-blower
    paths:
      - street: Szabadság tér
        ground: square
        line: "}{kryAipvic@t\\kE"
        junctions: 0 1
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
  - route: chief-worm to rubiks-cube
    paths:
      - street: Bem rakpart
        line: iciryA_jbic@ydAnJk@JwiAtG[?
        junctions: 2 4
  - route: lunar-rover to money-blower
    paths:
      - street: Hold utca
        line: _uoryAukzic@H_Bzd@wFxNiBxEu@hOkBfM_BlPuBnAIp]kEpChAbBdC
        junctions: 1 3 4 5 6 7 8
  - route: fourteen-carat-car to hanna-szenes
    paths:
      - street: Izabella utca
        line: eukryAsgbkc@gY`_@aC`Dq@~@
        junctions: 1 3
      - street: Dob utca
        line: aulryAo`akc@wAaDgWqm@
        junctions: 0 2
      - street: Rózsa utca
        line: apmryActbkc@S^mm@t{@eEvF
        junctions: 0 2
  - route: fourteen-carat-car to garfield
    paths:
      - street: Izabella utca
        line: eukryAsgbkc@j]_d@zB_D
        junctions: "2"
      - street: Wesselényi utca
        line: "}rjryAsqckc@q@kBiYuy@gAuCi[_y@_DaI"
        junctions: 0 2 5
      - street: Dembinszky utca
        line: krlryAmxgkc@uA_EiAwC_AiCmAkD
        junctions: "0"
  - route: balloon-dog to pinocchio
    paths:
      - street: Belgrád rakpart
        line: wh_ryAaaqic@eGxCuHtC
        junctions: "1"
      - street: Eötvös tér
        ground: square
        line: sz_ryAqwpic@cJtD{IIoHKeGt@
        junctions: 1 3
      - street: Széchenyi István tér
        line: ibaryA{ppic@Ui@uAwH
        junctions: "2"
      - street: Eötvös tér
        line: uearyA}{pic@aAT
        junctions: 0 1
      - street: Széchenyi István tér
        line: wgaryAg{pic@uAtAc@jCk@KeBIwC^_KjAu\jKkItAsQ`GuKjGoOjFiCjCcE~B}FtB
        junctions: 0 2 5 6 11 14
      - line: ckeryAq~nic@NtA
        junctions: 0 1
      - street: Széchenyi István tér
        line: sjeryA{{nic@eMnE
        junctions: "0"
  - route: franz-joseph to lisa-simpson
    paths:
      - street: Szabadság híd
        ground: bridge
        line: sqiqyAwfajc@aZys@
      - street: Fővám tér
        line: uljqyAq{bjc@aCaGp@u@j@u@p@u@d@s@h@k@|AtD\_@Z_@q@uAnA_Bj@tA
        junctions: 1 2 5 6 7
      - street: Salkaházi Sára rakpart
        line: ubjqyA_kcjc@vMcPjZy^
      - line: qxhqyA}{djc@L^LR
        junctions: "1"
      - street: Salkaházi Sára rakpart
        line: uwhqyAizdjc@hAsA
      - line: kuhqyA}|djc@Oa@MS
        junctions: "1"
      - street: Salkaházi Sára rakpart
        line: ivhqyAs~djc@xg@}m@Zk@xLmR|P}X
  - route: noahs-ark to garfield
    paths:
      - street: István utca
        line: wlkryAuonkc@jBjF
        junctions: "1"
      - street: Bethlen Gábor tér
        ground: square
        line: kikryAihnkc@c_@kI
        junctions: 0 1
      - street: Bethlen Gábor utca
        line: oilryAurnkc@_\nYkn@pj@
        junctions: 0 1 2
      - street: Dembinszky utca
        line: "{unryAsllkc@`Md^fAjCvh@d{A"
        junctions: 0 1 2
  - route: hanna-szenes to garfield
    paths:
      - street: Rózsa utca
        line: apmryActbkc@nj@a|@`RmYtAaC
        junctions: 0 1 3
  - route: mr-beans-teddy to balloon-dog
    paths:
      - street: Harmincad utca
        line: cj_ryAy}xic@~C|f@
        junctions: "1"
      - street: Vörösmarty tér
        ground: square
        line: ce_ryA{uwic@rG_Ap@lLtDk@nOpg@nAjE
        junctions: 0 1 5
      - street: Dorottya utca
        line: gb~qyA{|uic@wYnY}A`E
        junctions: 0 2
      - street: Wekerle Sándor utca
        line: "}__ryAi|tic@zBtAxQ|u@zIfd@Z~A"
        junctions: 0 2 4
      - street: Belgrád rakpart
        line: o}}qyAmzqic@gj@jX
        junctions: "0"
  - route: franz-joseph to yoda
    paths:
      - street: Szabadság híd
        ground: bridge
        line: sqiqyAwfajc@htAveD
      - line: i|fqyA_`|ic@`A`DZhAhA`C
        junctions: 1 3
      - street: Kelenhegyi út
        line: awfqyAqt{ic@xBtFj@~@tAjD`AtBF~@
        junctions: 0 3 5
      - street: Szent Gellért rakpart
        line: "{lfqyAy_{ic@xB_A|A_A"
        junctions: 0 2
      - street: Szent Gellért tér
        ground: square
        line: cffqyAyc{ic@hAk@fAuClDuDnMaPjBwChC_E|AuBlBkAtA_@vAJ
        junctions: 0 2 4 5 9 10
      - street: Szent Gellért tér
        line: czdqyAar|ic@ZaC\_Dj@uAR_@Nk@DS\u@x@kBZiA\aAL_@p@iBlD~BlD??uA
        junctions: 0 1 2 7 8 10 11 12 13 14
  - route: vilmos-zsigmondy to dr-bubo
    paths:
      - street: Kós Károly sétány
        line: "}jfsyAuxukc@_AkCmPgg@y@iC{BaI{IyXiJoY_A_CkEwLkBmHsNob@{BaF"
        junctions: 0 3 5 7 8 10 11
      - street: Állatkerti körút
        line: oyhsyAwm{kc@`C_E
        junctions: 0 1
      - street: Hermina út
        line: muhsyAws{kc@zBaInHmMvOcWnHmMr]gm@xBkD
        junctions: 0 1 2 3 5 6
  - route: buda-dog-market to paddington-and-bear
    paths:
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
        line: krsryAq`thc@Mge@aAaKSmNLcT
        junctions: 0 1 4
      - street: Fazekas utca
        line: ausryAmwvhc@wCS
        junctions: "0"
      - street: Csalogány utca
        line: yysryAaxvhc@TaJ
        junctions: "1"
      - street: Fazekas utca
        line: cysryAccwhc@iC_@shAwK
        junctions: 0 2
      - street: Vitéz utca
        line: agvryA{pwhc@\wHlDkeA
        junctions: 0 2
      - street: Medve utca
        line: u`vryA_azhc@aHK
        junctions: 0 1
      - street: Vitéz utca
        line: wivryAkazhc@F_K
        junctions: "0"
  - route: theodor-herzl to harry-houdini
    paths:
      - street: Károly körút
        line: cf|qyAuchjc@cF[qJd\
        junctions: 1 2
      - street: Dob utca
        line: yx|qyAkggjc@sy@maAoj@sq@
        junctions: 0 1 2
      - street: Gozsdu udvar
        line: "}~_ryAm|jjc@s@tAaHlPkBvE}H`Q_BtDmD`IaCvF_FvJqC~GuA`DkBtDcEvHyEtI{DjH"
        junctions: 0 2 3 4 5 6 7 8 9 10 11 12 13 14
      - street: A udvar
        line: "{gbryAuzfjc@hE`IUj@{D`G"
        junctions: "0"
  - route: diver to rezso-seress
    paths:
      - street: Dohány utca
        line: wobryAwm~jc@pNp[dBjD~@~Aj@hAfAjB`AtBT^lFvF~CtFxd@hy@x@`B
        junctions: 1 2 5 7 8 9 11
      - street: Akácfa utca
        line: q``ryAsqzjc@cBtCquAttBuAtBiC~Cgb@hj@
        junctions: 0 3
  - route: urinal to dr-bubo
    paths:
      - street: Konrad Adenauer út
        line: a|dsyAo{tkc@[kDGwETmUb@wKvAwOZkHx@oY
        junctions: 0 3 7
      - street: Liezen-Mayer sétány
        line: "}udsyAm_xkc@|Ae\\lDea@"
        junctions: 0 2
      - line: qmdsyAy~ykc@iQ_E
        junctions: 0 1
      - street: Konrad Adenauer út
        line: "{_esyAydzkc@p@e\\"
        junctions: 0 1
      - line: i~dsyA_b{kc@_D?
        junctions: 0 1
      - street: Konrad Adenauer út
        line: icesyA_b{kc@hAeb@p@cQj@wHh@uF
        junctions: 0 4
      - line: w|dsyAwh}kc@qSaMc@kAk@uBy@IoAUeB_AgAu@}AuBgAuBLaDUuDq@_E
        junctions: 0 3 9
      - street: Bethesda utca
        line: qdfsyAuy~kc@y@kCk@kAsB_E
        junctions: 1 2 3
  - route: footprint to leo-and-fred
    paths:
      - street: Neumann János utca
        line: knipyA_fqjc@@}@MkCc@iDy@kC
        junctions: "4"
      - street: Pázmány Péter sétány
        line: uqipyA_vqjc@lI_AtAKfA?~CTb@_@
        junctions: 0 2 3 5
      - line: e|hpyAuxqjc@r@_A
        junctions: "0"
      - street: Pázmány Péter sétány
        line: qzhpyAuzqjc@xBaCtIStFRbEIv`@?lDjA
        junctions: "4"
      - street: Dombóvári út
        line: awfpyAu|qjc@r@uCtA~@|D~B`C`D|AhA
        junctions: 1 2
      - line: yefpyA_tqjc@jBIrB_@\_@fAU|AT
        junctions: 1 3 5
      - street: Dombóvári út
        line: uxepyAivqjc@NuB
        junctions: "0"
      - line: exepyA_zqjc@Za@|Ft@vHjAj@HbEj@nM~AdIvK
        junctions: 2 3 4 5 6 7
      - street: Kopaszi gát
        line: medpyAqeqjc@pOt@fMr@fASdBUdGHxBT
        junctions: 0 1 2 3 6
      - line: eubpyAqbqjc@gAvG
        junctions: 0 1
      - street: Kopaszi gát
        line: mwbpyAyypjc@lP`Sr@`AxB^vC~@~HtH
        junctions: 0 1 2 4
      - line: yqapyA_wojc@nAt@|Aj@
      - street: Kopaszi gát
        line: klapyA}sojc@nFtBb@Hp@TbC^XJ
        junctions: 1 3
  - route: winnie-the-pooh to garfield
    paths:
      - street: Damjanich utca
        line: issryAgwmkc@hFbObS|k@|Ppf@vCjI
        junctions: 2 4
      - street: Bajza utca
        line: earryAghjkc@bBThAT
        junctions: "0"
      - street: Damjanich utca
        line: w{qryA{fjkc@tFlP
        junctions: "1"
      - street: Bethlen Gábor utca
        line: atqryAmuikc@|j@qg@p@k@vMwLx]o[bB_B
        junctions: 0 2 5
  - route: buda-dog-market to mekk-elek
    paths:
      - street: Batthyány utca
        line: ujrryAcirhc@GrMy@kCoA_AuA^oAjB
        junctions: 1 5
      - street: Hattyú utca
        line: mtrryAo|qhc@s@jEkLj~@cLhpB
        junctions: 0 1 2 3
      - street: Fiáth János utca
        line: qpsryAmelhc@|A^
        junctions: "0"
      - street: Hattyú utca
        line: smsryAmdlhc@StCcCbQ}AjKcGp_@
        junctions: "1"
      - street: Széna tér
        line: m}sryAu`jhc@hE`KnMlU
        junctions: "1"
      - street: Ostrom utca
        line: shsryAe~hhc@kBjE
      - street: Széna tér
        line: _lsryAywhhc@oA~C
        junctions: "1"
      - street: Vérmező út
        line: onsryAyrhhc@nCvCrBtB
        junctions: 0 1
      - street: Széna tér
        line: kfsryAkjhhc@y@~BuA`F
        junctions: 1 2
      - street: Vérmező út
        line: "{jsryAi_hhc@tWlXt\\~_@"
        junctions: "0"
  - route: winnie-the-pooh to miksa-roth
    paths:
      - street: Nefelejcs utca
        line: "{wrryAezkkc@xn@gn@pn@}m@bn@sm@rm@gm@"
        junctions: 0 1 2 3 4
  - route: dead-squirrel to ushanka-returns
    paths:
      - street: Szent István körút
        line: qf}ryA{`tic@wAlF
        junctions: "1"
      - street: Falk Miksa utca
        line: ii}ryAmysic@pEhAviAbXdr@lP
        junctions: 0 2 3
      - street: Stollár Béla utca
        line: ydyryAqlric@sGtw@[`EGh@
        junctions: 0 3
      - street: Olimpia park
        line: qnyryAolpic@E^{BnY}AbSG^\t@]~E}ASU~EU`E
        junctions: 0 4 8 9
      - street: Széchenyi rakpart
        line: czyryAwfnic@hs@`JhAT
        junctions: 0 1 2
      - street: Id. Antall József rakpart
        line: ocxryA_{mic@b@tC
        junctions: "0"
      - street: Széchenyi rakpart
        line: kbxryAivmic@~@^xg@jH
      - street: Kossuth Lajos tér
        ground: square
        line: qwvryA}kmic@rB`@
  - route: no-compote to ratatouille-rat
    paths:
      - street: Ybl Miklós tér
        line: mrzqyA{nhic@xWgRrBaB
        junctions: "2"
      - line: _vyqyAeeiic@RjATt@b@jC
        junctions: 0 3
      - street: Ybl Miklós tér
        line: qsyqyAw|hic@zXoT
        junctions: "0"
      - street: Friedrich Born rakpart
        line: uyxqyAgriic@rZmU
        junctions: "1"
      - street: Várkert rakpart
        line: a~wqyAuhjic@L_Ap@uA`A_AbXoS~CSza@oZ`FaEjNkLzf@q_@nA_@`AJx@R~@j@r@^eBwI]iA
        junctions: 0 5 7 8 14
      - line: ytsqyAu~mic@i@aD
        junctions: "1"
      - street: Várkert rakpart
        line: cvsqyAwcnic@tAiA
        junctions: 0 1
      - street: Szent Gellért rakpart
        line: mssqyAafnic@xXeXtc@{b@
        junctions: "0"
  - route: diver to fourteen-carat-car
    paths:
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
  - route: mr-beans-teddy to harry-houdini
    paths:
      - street: Harmincad utca
        line: cj_ryAy}xic@k@uIMiB
        junctions: "2"
      - street: Erzsébet tér
        line: "}k_ryAykyic@oAwNsD~@kEoYoC{c@c@aHeBwRk@yPk@kLq@yPc@kN"
        junctions: 0 1 2 4 5 6 7 10
      - street: Deák Ferenc tér
        ground: square
        line: uh`ryAcv~ic@jB_@
        junctions: 0 1
      - street: Erzsébet tér
        line: ie`ryAcw~ic@k@cQ
        junctions: 0 1
      - street: Deák Ferenc tér
        line: uf`ryAgi_jc@SwFRuDnA_D\u@|HaM
        junctions: 0 3 4 5
      - street: Király utca
        line: iy_ryAmk`jc@y@wFgTqj@eSge@wCuGiCaG}AkDae@keA
        junctions: 0 1 2 3 4 6 7
      - street: Gozsdu udvar
        line: svbryAoafjc@j@_BpEwJxEmI
        junctions: 0 3
  - route: sad-tank to paddington-and-bear
    paths:
      - street: Bem rakpart
        line: "}`oryAoqaic@yQl@_Uh@q@?q@?s@JwCHeIt@apA^k@?eBH"
        junctions: 1 3 5 7 9 10
      - line: assryAakaic@?`B
        junctions: "0"
      - street: Csalogány utca
        line: assryA_haic@?tA?tC?hASjA?tD
        junctions: 2 4 5
      - street: Bem rakpart
        line: ussryAgv`ic@aA?}j@t@_D?kB?{UKoA?
        junctions: 0 1 3 6
      - street: Vitéz utca
        line: mcvryA}t`ic@g@tb@CzA?tC
        junctions: 0 3
      - street: Nagy Imre tér
        line: ydvryAui_ic@E`C}AlnA
        junctions: 0 2
      - street: Vitéz utca
        line: "}gvryAev|hc@?j@q@lfA"
        junctions: 0 1
  - route: susu-dragon to pinocchio
    paths:
      - street: Szabadság tér
        ground: square
        line: skkryAgdvic@lFs@
        junctions: 0 1
      - line: edkryA{evic@?uA\uA
        junctions: "0"
      - street: Szabadság tér
        ground: square
        line: gckryAgkvic@p@u@r@UtAU
        junctions: "3"
      - street: Szabadság tér
        line: k}jryAinvic@MuB
        junctions: 0 1
      - street: Szabadság tér
        ground: square
        line: y}jryA_rvic@bJiAx@HlAUx@Ij@aGFjA~O_CbBb[nFvfA
        junctions: 0 1 2 3 5 7 9
      - street: Nádor utca
        line: koiryAyzsic@fc@uFjr@mJ
        junctions: 0 1 2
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
        line: k`fryAcqnic@fAk@
        junctions: "1"
  - route: hanna-szenes to winnie-the-pooh
    paths:
      - street: Rózsa utca
        line: ieoryAun`kc@uAhB
        junctions: "1"
      - street: Jósika utca
        line: _horyAkk`kc@gAaCy@uA_AiBsLcTyBkDsd@o`@
        junctions: 0 1 5 6
      - street: Rottenbiller utca
        line: ceqryAmqbkc@zDaGh[ge@tIwMh@_AfDuF
        junctions: 0 5
      - line: uqoryAexdkc@aAaDgFaO
        junctions: 0 2
      - street: Damjanich utca
        line: _{oryAimekc@sBaGoM{^a[_}@aMe^}HyT
        junctions: 0 3 4 5
  - route: mr-beans-teddy to theodor-herzl
    paths:
      - street: Károly körút
        line: c{_ryAes`jc@pJyVvHwRfAaDvHwR\_A|CwIhAuC|AuEZu@|FcQ`l@{bB
        junctions: 0 5 6 7 11
  - route: dead-squirrel to skala-kope
    paths:
      - street: Szent István körút
        line: ii}ryAmysic@q@hC
        junctions: 0 1
      - street: Falk Miksa utca
        line: "{j}ryAcusic@kB_B"
        junctions: 0 1
      - street: Szent István körút
        line: gn}ryAcxsic@fAuE`Jqb@tIe]tKec@bBaHvYajAx@wCjBuH|Riw@b@aBnAkFrBkIbQst@
        junctions: 0 5 7 10 11 12 13
      - street: Bihari János utca
        line: eyyryAaj~ic@hEtD
        junctions: 0 1
      - street: Szent István körút
        line: "{ryryAkd~ic@jLec@tFmJx@kH"
        junctions: 0 2
      - ground: steps
        line: _|xryAk}_jc@lBuC
      - street: Nyugati aluljáró
        ground: passage
        line: qxxryAab`jc@rBkADiBy@uByBaGs@mQn^aM
        junctions: 2 5 6
      - ground: steps
        line: o|wryA_tajc@j@aB
        junctions: "0"
      - street: Teréz körút
        line: c{wryAawajc@ZiA
      - ground: steps
        line: gzwryAkyajc@j@uA
  - route: stalins-boots to urinal
    paths:
      - street: Dózsa György út
        line: ix|ryA}xokc@ySbV
        junctions: "1"
      - line: cm}ryAyaokc@tAvD
        junctions: 0 1
      - street: Dózsa György út
        line: mj}ryAa|nkc@}CtDmSlTmc@|h@
        junctions: 0 1 3
      - street: Hősök tere
        line: gh_syA_wlkc@gK~CkGI_AuBaYqg@
        junctions: 0 2 3 4
      - street: Olof Palme sétány
        line: "}x`syAq~mkc@_DtF"
        junctions: 0 1
      - street: Hősök tere
        line: "}}`syA{vmkc@eIkLgHmHgFiBoFU{D~A{D`D{B~@sBHkBSgAkA"
        junctions: 0 2 6 8 10
      - street: Kós Károly sétány
        line: _ybsyAijnkc@]kA
        junctions: "0"
      - street: Zielinski híd
        ground: bridge
        line: "}ybsyAulnkc@}[u}@"
      - street: Kós Károly sétány
        line: "{vcsyAkkpkc@y@uB"
        junctions: "1"
      - street: Vázsonyi Vilmos sétány
        line: uxcsyAaopkc@bB_B`FkFrDkE~CkExBkEhAuDh@uE?kDSkDoAaHiCkIeDaKyCwHsDuHsBuBcDyB
        junctions: 0 1 14
  - route: fourteen-carat-car to winnie-the-pooh
    paths:
      - street: Dob utca
        line: apmryActbkc@k_@aaAeIyTgAuC
        junctions: 0 1 3
      - street: Rottenbiller utca
        line: "{|nryAupekc@oHjD"
        junctions: 0 1
      - line: kforyAikekc@gA_@mBK
        junctions: "0"
      - street: Rottenbiller utca
        line: aloryAulekc@uA`@k@~@
      - line: cporyAsiekc@Gt@}Cu@uDuB
        junctions: 1 3
  - route: checkered-eared-rabbit to no-compote
    paths:
      - street: Szent György tér
        ground: square
        line: mu_ryAaa`ic@pEaCb@r@tD`I
        junctions: "3"
      - street: Habsburg lépcső
        ground: steps
        line: ah_ryAmy_ic@TSgDwGb@u@`AtB\i@
        junctions: 0 1 5
      - street: Szent György tér
        ground: square
        line: oh_ryAcb`ic@dFwH
        junctions: 0 1
      - line: ia_ryA{k`ic@fh@ir@eBuB_AuBc@uBG_A?_B
        junctions: 0 1 2
      - street: Savoyai terasz
        line: s~}qyAgobic@p@kCjGwKtKwMp[cTj@_@p@_@r@U
        junctions: "3"
      - street: Sikló utca
        line: "{f|qyA}fdic@xG_DhE_AvYyU"
        junctions: "3"
      - line: _}zqyAwdeic@gAuDU_@Uu@
        junctions: 0 1
      - street: Sikló utca
        line: s`{qyAcmeic@MHUT
      - line: wa{qyAcleic@q@uC
        junctions: "1"
      - street: Öntőház udvar
        line: ic{qyAypeic@O_A
        junctions: "0"
      - ground: passage
        line: yc{qyAyreic@M_A
      - street: Öntőház udvar
        line: gd{qyAyteic@gAkFMkAp@_@uFcUs@T?Ui@?y@Uc@i@]u@G_AmAaG]uA
        junctions: 1 2 3 5 11 13
      - street: Ybl Miklós tér
        line: ow{qyAcfgic@tDuA`C_A~[mL
        junctions: 0 1 2 3
      - line: wpzqyAgxgic@c@_C
        junctions: 0 1
      - street: Ybl Miklós tér
        line: "{qzqyAg|gic@~VmKbJiE"
        junctions: 0 2
      - line: wnyqyA_ohic@yCwL
        junctions: 0 1
  - route: sad-tank to buda-dog-market
    paths:
      - line: ikpryAwnaic@?jA?tA?tA?t@?hA?jB
        junctions: 0 1 4 5 6
      - street: Batthyány tér
        ground: square
        line: ikpryAs_aic@?tB?~A?~AuAI{BHyEJy@?kI?{BHk@Tc@R[`@]h@Eh@G`B?jCGjJ?~C?`C?hA?j@
        junctions: 0 1 2 3 12 21
      - street: Batthyány tér
        line: wmqryAup_ic@c@^?`GEtBOr@c@jAkBtA
        junctions: 0 1 6
      - street: Fő utca
        line: atqryAg}~hc@uFT
        junctions: 0 1
      - street: Batthyány utca
        line: w{qryAq|~hc@oAtBUhB?`ChChv@LjF`Ana@b@bPnAht@LjK
        junctions: 0 1 4 5 6 7 8 9
      - street: Mária tér
        line: atqryAo}xhc@gFhr@k@`F
        junctions: 0 1 2
      - street: Batthyány utca
        line: u|qryAccwhc@[~D
        junctions: 0 1
      - street: Fazekas utca
        line: q}qryAc}vhc@~@S
        junctions: 0 1
      - street: Batthyány utca
        line: q{qryAw}vhc@qGboAcCzf@
        junctions: 0 1 2
  - route: money-blower to pinocchio
    paths:
      - street: Hercegprímás utca
        line: "{zjryAm}zic@`TuC"
        junctions: 0 1
      - street: Szabadság tér
        ground: square
        line: yejryAcb{ic@|An_@fAz]hAxZxBzb@NjC
        junctions: 0 1 2 3 4 5
  - route: lunar-rover to skala-kope
    paths:
      - street: Hold utca
        line: utoryAunzic@mR~BqEt@
        junctions: 0 1 2
      - street: Báthory utca
        line: unpryA_izic@M_DOkAuFckA
        junctions: 0 3
      - street: Vadász utca
        line: iwpryAo||ic@_h@jEck@`Fy@H
        junctions: 0 1 3
      - street: Alkotmány utca
        line: gnsryAwn|ic@wHq_B]uI
        junctions: 0 1 2
      - street: Bajcsy-Zsilinszky út
        line: "}xsryA_z_jc@yB?cQKoHkDaF_@oMS{\\aBuWiAoHkA"
        junctions: 0 1 2 8
      - street: Stollár Béla utca
        line: _nwryAci`jc@x@kC
        junctions: 0 1
      - street: Bajcsy-Zsilinszky út
        line: elwryAom`jc@aAiByBKmD_F
        junctions: "0"
      - street: Nyugati tér
        line: owwryAex`jc@DwF
        junctions: "1"
      - line: iwwryA}_ajc@hCuBEiE
        junctions: 0 2
      - street: Nyugati aluljáró
        ground: passage
        line: eswryA}iajc@GmHeBkEUIkBtEMJk@_@
        junctions: 0 6
  - route: mekk-elek to queen-elizabeth
    paths:
      - street: Vérmező út
        line: otqryA{dfhc@`CpCb@^
        junctions: "2"
      - ground: steps
        line: ioqryAi_fhc@eI_A
        junctions: "0"
      - line: oyqryAiafhc@y@Iq@tAUr@U^MTwA`F
        junctions: 1 6
      - street: Vérmező út
        line: marryAqtehc@mDkG
        junctions: 0 1
      - line: "{frryA}|ehc@gHaFwAu@oAi@_Ak@s@SsBkA"
        junctions: 0 1 2 5 6
      - street: Margit körút
        line: s|rryAkkfhc@UkF}AaGgAiC
        junctions: 0 3
      - line: obsryAc_ghc@_D?gA?uAHwA?}AH
        junctions: 0 2 4 5
      - street: Margit körút
        line: crsryAo~fhc@}FyY
        junctions: "0"
      - street: Széna tér
        line: azsryAiyghc@uKaGkB_D
        junctions: "2"
      - street: Retek utca
        line: cjtryAkfhhc@s@_A
        junctions: 0 1
      - street: Lövőház utca
        line: wktryAkhhhc@gAh@
        junctions: 0 1
      - line: _ntryAaghhc@y@J
        junctions: 0 1
      - street: Retek utca
        line: yotryAufhhc@q@u@
        junctions: "0"
      - street: Széna tér
        line: kqtryAkhhhc@gAu@
      - line: sstryAajhhc@iA?
        junctions: "1"
      - street: Lövőház utca
        line: "}utryAajhhc@mA~Aq[pf@mIvL{PnWuFjI]t@}A~B}AtC"
        junctions: 0 2 3 4 6 7
      - street: Fény utca
        line: w_wryAodehc@{D_@
        junctions: "1"
      - street: Lövőház utca
        line: sewryAoeehc@oAjBySd\i`@fn@eB~B
        junctions: 0 1 2 4
      - street: Káplár utca
        line: mayryAuqbhc@{F_E
        junctions: "0"
      - line: iiyryAuwbhc@gRoX
      - street: Millenáris park
        line: q|yryAeqchc@mGkHmAaFwFkH_FkEeBuAuAuA
        junctions: 1 3 4 6
      - line: a|zryAwvdhc@]jAq@h@LjB
        junctions: 0 2
      - ground: bridge
        line: c~zryAuodhc@aCjGaDpA
  - route: money-blower to mr-beans-teddy
    paths:
      - street: Hercegprímás utca
        line: yejryAcb{ic@bd@aG|fA_P`BW|RkCdI_ApJuAnM_BbEk@nx@aLnF_@
        junctions: 0 1 3 4 5 6 7 10
      - street: Erzsébet tér
        ground: square
        line: kvbryAmw|ic@`HkA
        junctions: 0 1
      - street: József Attila utca
        line: imbryAyy|ic@vClQ
        junctions: 0 1
      - street: Erzsébet tér
        ground: square
        line: qhbryAkg|ic@|MuA
        junctions: 0 1
      - line: syaryAaj|ic@nMbVfAjBzIlPtPd[LjD
        junctions: 0 1 2 3 4 5
      - street: Erzsébet tér
        line: "{k`ryAq|yic@rBh@"
        junctions: "0"
      - line: gh`ryAg{yic@dD`HNh@
        junctions: "2"
      - street: Erzsébet tér
        line: qb`ryA{pyic@vJiAnA`HdDa@dBS
        junctions: 0 1 2 4
  - route: susu-dragon to mr-beans-teddy
    paths:
      - street: Szabadság tér
        ground: square
        line: gkjryAa}vic@rB_BbL_BhMkB
        junctions: 0 2 3
      - street: Október 6. utca
        line: eliryAmfwic@tW_DbeByTps@wK`JiAb]aFlBU
        junctions: 0 1 2 3 4 6
      - street: Erzsébet tér
        line: elbryAaxxic@xEu@xLkJbXuD|RuC|Fk@
        junctions: 0 1 2 3 4 5
  - route: ushanka-returns to axe
    paths:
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
        line: aeuryA{}nic@rDaHnAy[fAe\fDKfFIzt@iAfMCh`@GbWo@xRe@j@_GZkChCmLp]_E
        junctions: 0 2 3 5 6 8 10 13 14
      - street: Garibaldi utca
        line: uwnryAyfric@NwD
        junctions: 0 1
      - street: Vértanúk tere
        line: ewnryAqlric@oFkNcEwJk@u@
        junctions: 0 2 3
      - street: Vécsey utca
        line: eforyAkisic@dBuDvO{_@zBuFfHoU
        junctions: 0 4
      - street: Szabadság tér
        ground: square
        line: cenryAcnuic@bCj@Z_A
        junctions: 0 2
  - route: theodor-herzl to rezso-seress
    paths:
      - street: Herzl Tivadar tér
        line: gm|qyAqdhjc@zBaNLwG
        junctions: 0 2
      - street: Wesselényi utca
        line: "}h|qyAk|hjc@aHaJmQaT_VeYk@mLyVk~@uYajAaAwD_Ke^aTsu@aOee@uKoW_ImSwb@iu@"
        junctions: 0 3 5 7 9 10 11 12 13
  - route: diver to noahs-ark
    paths:
      - street: Dohány utca
        line: gcdryA{fakc@gAuBqb@_|@ua@a_AoCkDs_@}r@
        junctions: 0 2 3 4 5
      - street: Rózsák tere
        line: "{pgryA}`gkc@sGmM}HmO_IwO"
        junctions: 0 1 2 3
      - street: Dohány utca
        line: mmhryAqphkc@oTqd@wHaN[k@mDkG
        junctions: 0 4
      - street: István utca
        line: _siryA}njkc@aAkCs_@kgAuM{_@_DwJ
        junctions: 0 2 4
  - route: fourteen-carat-car to rezso-seress
    paths:
      - street: Almássy tér
        line: khiryA{bakc@bOnZdWph@nAjC
        junctions: 0 1 3
      - street: Wesselényi utca
        line: q}gryAmy~jc@r_@tw@`AtBlPx^zPz_@zB`FlA~Bj@jAnA~BvAjB|^po@lA`Czf@hy@lB`D
        junctions: 0 2 4 5 8 9 11 13
  - route: rezso-seress to harry-houdini
    paths:
      - street: Akácfa utca
        line: oddryAgcujc@gcAvrA
        junctions: "1"
      - street: Dob utca
        line: whfryAoorjc@xXhn@p@tA
        junctions: 0 2
      - street: Klauzál tér
        line: kmeryAo}pjc@`AhArDtDbMzNjZv]
        junctions: 0 1 3 4
      - street: Dob utca
        line: e|cryA{fojc@`[d_@rd@fh@
        junctions: 0 2
      - street: Kazinczy utca
        line: ozaryAm}ljc@ga@fq@aHvI
        junctions: 0 2
      - street: Madách Imre út
        line: yecryAm`kjc@pOz]xLxWrI`PhCvLj@tC
        junctions: 0 2 5
      - street: C udvar
        line: cwaryAgehjc@eBjDfDjF
        junctions: 0 2
  - route: swinging-vuk to yoda
    paths:
      - street: Szent Gellért rakpart
        line: seoqyAc}oic@dBkJF_@~@_E`AkE`AaDfRy`@dP{[pl@moAnAuB`iAcnAnc@gg@hJkJxSoWbCuChCkBp@IbE_@~JuC`MaGx@U
        junctions: 13 20
  - route: winnie-the-pooh to stalins-boots
    paths:
      - street: Damjanich utca
        line: issryAgwmkc@uT{n@qLe]aHyR}AuEsi@e}AiQqg@Uk@
        junctions: 1 4 7
      - street: Dózsa György út
        line: e`wryA}gukc@{DjEuF`H{G`I}RbVuAjB}RbUuRlUoFvG_AhAmDtD_D`DqC~CmA~Agc@|g@wBfCgi@`o@
        junctions: 0 1 2 3 9 10 11 12 16
      - street: Benczúr utca
        line: ab}ryAilnkc@sBwEwC_H
        junctions: 0 1 2
  - route: headphones to footprint
    paths:
      - line: qyipyAkc_kc@`Lla@dGtBhEKtIS
        junctions: 1 3 4
      - street: Komor Marcell utca
        line: ishpyAg~}jc@b@KdB?L?bGi@j@Kr@?b@IlDuBnAHUuAUs@gA_@
        junctions: 0 1 3 4 5 6 8 9 12
      - ground: steps
        line: _~gpyAii~jc@lKyQ
        junctions: 0 1
      - street: Komor Marcell utca
        line: qqgpyAc|~jc@k@jDE~@?j@
        junctions: 0 2
      - street: Rákóczi híd
        ground: bridge
        line: csgpyAks~jc@GjJ{BphEuA`lC?jBUlTUdXMvM
        junctions: "1"
      - line: w{gpyAspqjc@MtG
        junctions: "1"
      - street: Pázmány Péter sétány
        line: e|gpyA}gqjc@y@I
        junctions: "0"
      - line: _~gpyAghqjc@O~@
      - ground: steps
        line: o~gpyAgfqjc@[`Fk@U\aF
      - line: y_hpyA}fqjc@TiCZwH
      - ground: steps
        line: g~gpyA_uqjc@?kA
      - line: g~gpyAkwqjc@?uF
        junctions: "1"
  - route: chief-worm to checkered-eared-rabbit
    paths:
      - street: Bem rakpart
        line: iciryA_jbic@tHq@
        junctions: "1"
      - street: Halász utca
        line: syhryAqkbic@LtBL~B\jETjD
        junctions: 0 2 3 4
      - street: Bem rakpart
        line: cwhryAcxaic@fFi@dDaAnCs@lB_@pu@cPbg@aNbLa@
        junctions: 0 1 2 3 4 5
      - street: Jégverem utca
        line: "}vdryAk_cic@`CnTvAh@"
        junctions: 1 2
      - street: Fő utca
        line: cpdryAqhbic@|A^
        junctions: 0 1
      - street: Jégverem utca
        line: emdryAqgbic@Lt@TtB
        junctions: 0 1 2
      - street: Fő utca
        line: aldryAebbic@h`@aK
        junctions: 0 1
      - street: Apor Péter utca
        line: wjcryAgnbic@fAvP
        junctions: "0"
      - street: Apor Péter utca
        ground: steps
        line: ohcryAo|aic@`Cd\
      - street: Apor Péter utca
        line: mdcryAi_aic@p@vIFt@LtBT~D
        junctions: 2 3 4
      - street: Király lépcső
        ground: steps
        line: oacryAei`ic@lD_AxQi@
        junctions: "0"
      - ground: steps
        line: gibryAol`ic@`CtB
        junctions: "1"
      - street: Király lépcső
        ground: steps
        line: eebryAyh`ic@v`@mJvHjC
        junctions: 0 2
      - line: uy`ryA{o`ic@dPwO
        junctions: "0"
      - ground: bridge
        line: oh`ryAs`aic@nFaC
      - line: _a`ryAudaic@vCI~CtCfFtAoAtB
        junctions: 1 3
      - street: Szent György tér
        ground: square
        line: or_ryA}y`ic@mItC
      - ground: bridge
        line: "}|_ryAgu`ic@cG~B"
      - street: Szent György tér
        ground: square
        line: ae`ryAgq`ic@oFvF
      - line: ql`ryAoi`ic@_P`MtN_AxGjB
        junctions: "1"
      - ground: steps
        line: ae`ryAaz_ic@dBu@Lt@
        junctions: "2"
      - street: Szent György tér
        ground: square
        line: ma`ryAaz_ic@~@a@\jCb@tD`At@~@_@BAjA]\kBc@iDaAu@y@RMiAfAk@rBgA
        junctions: 0 2 5
  - route: money-blower to harry-houdini
    paths:
      - street: Szent István tér
        line: uufryA}{{ic@?UeIqbBaCmP
        junctions: 0 2 3
      - street: Bajcsy-Zsilinszky út
        line: "}cgryAsq_jc@nTR"
        junctions: 0 1
      - street: Révay köz
        line: mnfryA_q_jc@T_IjBur@
        junctions: 0 2
      - street: Révay utca
        line: kjfryAunajc@cGkK
        junctions: 0 1
      - street: Káldy Gyula utca
        line: orfryAa{ajc@fRyXvCkEhEaGx[e_@
        junctions: 0 1 2 3 4
      - street: Paulay Ede utca
        line: kwdryAocdjc@k@uA
        junctions: 0 1
      - street: Káldy Gyula utca
        line: wxdryAefdjc@j|@abA
        junctions: 0 1
      - street: Király utca
        line: k{bryAgifjc@vCvF
        junctions: 0 1
  - route: paddington-and-bear to wind-up-trabant
    paths:
      - street: Gyorskocsi utca
        line: "}gvryAev|hc@{y@j@"
        junctions: 0 1
      - street: Kacsa utca
        line: ybxryAyt|hc@mBmeAU_B
        junctions: 0 1
      - line: "}fxryAg~~hc@y@_B"
      - street: Kacsa utca
        line: whxryAga_ic@UkBEkB
        junctions: "2"
      - street: Fő utca
        line: sixryA_h_ic@k@J
        junctions: 0 1
      - street: Kacsa utca
        line: _kxryAsg_ic@UkD_D}e@MuB
        junctions: 0 3
      - street: Bem rakpart
        line: cqxryAsw`ic@q@?mh@SoA?kB?ie@_@
        junctions: 0 3 5
      - street: Bem József tér
        line: ih{ryAgy`ic@FuA
        junctions: "0"
      - street: Bem József utca
        line: ah{ryA}{`ic@?aC
        junctions: "1"
      - street: Bem József tér
        line: ah{ryA_`aic@DiA
        junctions: 0 1
      - street: Bem József utca
        line: "{g{ryAibaic@?_B?uA"
        junctions: "0"
      - line: "{g{ryA_haic@FkA?uA"
        junctions: 1 2
      - street: Bem rakpart
        line: sg{ryAamaic@q@_@cEIeSu@y@?{Fk@{BIuM_Bum@aI{PkAeBIuF_@sI_@{NUsGh@mASmDuA
        junctions: 0 1 4 12 15
      - line: ev`syAefbic@e@u@
      - ground: steps
        line: kw`syA{gbic@?aE
      - street: Árpád fejedelem útja
        line: kw`syA}mbic@qS?
        junctions: "1"
      - line: "}kasyA}mbic@D`B"
        junctions: 0 1
      - ground: steps
        line: wkasyA{jbic@F~C
        junctions: "0"
      - line: okasyA{ebic@aAtB
        junctions: "1"
      - street: Árpád fejedelem útja
        line: qmasyAebbic@i@?EA
        junctions: "0"
  - route: buda-dog-market to queen-elizabeth
    paths:
      - street: Vándor utca
        line: mcsryAwvohc@mWwE
        junctions: 0 1
      - street: Csalogány utca
        line: "{{sryAo}ohc@uAfb@"
        junctions: 0 1
      - street: Jurányi utca
        line: q~sryAgznhc@iAU
        junctions: 0 1
      - street: Csalogány utca
        line: "{`tryA}znhc@q@xZ[vMsBz|A"
        junctions: 0 3
      - street: Varsányi Irén utca
        line: "}ftryAorjhc@_BuB[_@"
        junctions: 0 1 2
      - street: Csalogány utca
        line: yjtryAewjhc@k@jB
        junctions: "0"
      - street: Széna tér
        line: eltryAysjhc@mKbZ
        junctions: "1"
      - street: Margit körút
        line: sxtryAuxihc@kE_E_Au@
        junctions: 0 2
      - line: _auryAk`jhc@k@tAgAjCU^[~@]t@uAtBoAhC
        junctions: 0 1 2 5 6 7
      - street: Margit körút
        line: iluryAslihc@uIkMcGwHU_Ac@uA{B_B
        junctions: 0 3 5
      - street: Szabó Magda sétány
        line: ydvryAmljhc@uRn\uA~BqQd[mUn_@kEjDc@h@MTaAjA
        junctions: 0 1 2 5 8
      - street: Millenáris park
        line: enxryAodghc@oAtG[j@q@hC
        junctions: 0 1 3
      - line: csxryAcvfhc@eB_@_IjA_A_A}AuAwA_AkBKsBtCk@`Bc@hAyBjBwHvQGTkBjFy@tBk@jCq@hAU`B]hB[t@k@^GHoCtA{B`ANtBc@lAs@pB
        junctions: 0 2 4 7 9 10 11 23 26
  - route: chief-worm to no-compote
    paths:
      - street: Fő utca
        line: wjcryAgnbic@hg@wLbB_@vF^jBt@bE~C
        junctions: 0 2 3
      - street: Clark Ádám tér
        line: anaryAiubic@nCvC|AKfF_ApCi@
        junctions: 1 2 3 4
      - street: Clark Ádám tér
        ground: square
        line: yz`ryAgtbic@x@wF
        junctions: "0"
      - street: Clark Ádám tér
        line: _y`ryA_|bic@`AaF
        junctions: "1"
      - street: Lánchíd utca
        line: "}v`ryAaccic@xBkF~CiB"
        junctions: 0 2
      - street: Clark Ádám tér
        line: cn`ryAwmcic@]kA
        junctions: 0 1
      - street: Lánchíd utca
        line: ao`ryAcpcic@p[aO~QmLjXmUvHwIx[yZ
        junctions: 0 1 5
      - street: Öntőház lépcső
        ground: steps
        line: q_}qyAsjfic@Ou@
        junctions: 0 1
      - street: Ybl Miklós tér
        line: a`}qyAilfic@lBuA
        junctions: 0 1
      - line: s||qyA_ofic@}AwJU_BUiAUuA
        junctions: 0 1 4
      - street: Ybl Miklós tér
        line: sa}qyAwbgic@tPmHz\aO|RaJ|FuCvB{A
        junctions: "0"
  - route: chief-worm to dirty-fred
    paths:
      - street: Fő utca
        line: emdryAqgbic@x@s@
        junctions: "0"
      - street: Jégverem utca
        line: kkdryAeibic@Zk@j@iA`Aa@
        junctions: 1 3
      - street: Fő utca
        line: agdryA}mbic@tgAcYzBkD~@_ClBuD
        junctions: 0 1 2
      - street: Clark Ádám tér
        line: auaryAcwcic@h@aBb@uA
        junctions: "2"
      - street: Széchenyi lánchíd
        ground: bridge
        line: sraryA{|cic@x@kFFiCMkDa_@cdDia@qoDk@_AaCuD]~@
        junctions: 0 7
      - ground: steps
        line: wycryAiioic@lBlN
        junctions: "1"
      - street: Id. Antall József rakpart
        line: ivcryA{ynic@c@jBiAtEiEtDuFjCgNbD
        junctions: "0"
  - route: dead-squirrel to axe
    paths:
      - street: Falk Miksa utca
        line: ydyryAqlric@vq@bPxN_@d~@uC
        junctions: 0 1 2 3
      - street: Szalay utca
        line: acuryAcaric@F~BLjC
        junctions: 0 2
      - street: Kossuth Lajos tér
        ground: square
        line: kburyAwxqic@x@k@pC?|bA_BzD?`MUxSSbGK|D?jNSL?xVaCb@IfA~A
        junctions: 0 3 4 5 6 7 8 10 11 13
  - route: ushanka-returns to dirty-fred
    paths:
      - street: Kossuth Lajos tér
        ground: square
        line: mwuryAqemic@j@T
        junctions: "0"
      - ground: steps
        line: avuryA{dmic@rDr@
      - street: Kossuth Lajos tér
        ground: square
        line: mpuryAgcmic@hCj@
        junctions: "1"
      - line: cluryA{amic@j@tA
        junctions: 0 1
      - street: Id. Antall József rakpart
        line: wjuryAe_mic@dN~ClPjD`[`Ex`@vDxa@|DxGj@~`@t@xGHhHT
        junctions: 0 3 5 9
      - street: Kossuth Lajos tér
        ground: square
        line: oloryA__lic@GjF
        junctions: 0 1
      - line: wloryAswkic@FjD
        junctions: 0 1
      - street: Kossuth Lajos tér
        ground: square
        line: oloryAgrkic@nAHv[IlUU
        junctions: "0"
      - street: Széchenyi rakpart
        line: yvmryA}rkic@rSu@rZ_Dn@IlQwBzF?
      - street: Id. Antall József rakpart
        line: wjkryAu}kic@bQ_ClN_CdNkC
      - street: Széchenyi rakpart
        line: _ziryAajlic@b|@mP|A_@lh@mK~MuC
      - street: Id. Antall József rakpart
        line: oafryAsmmic@vC_E`JuB
        junctions: "2"
  - route: ushanka-returns to skala-kope
    paths:
      - street: Id. Antall József rakpart
        line: yexryAu{mic@?aCy@uC
        junctions: 0 2
      - street: Markó utca
        line: sgxryAmdnic@x@uANuBfAiDxEsi@Di@Fk@~Cw^RcCbCcYlPuqBZkF
        junctions: 0 2 3 5 8 9 11
      - street: Honvéd utca
        line: w_wryAouuic@_WuF
        junctions: 0 1
      - line: wwwryAe}uic@LuBj@aI
        junctions: 0 2
      - street: Honvéd utca
        line: "}uwryA}jvic@oC_@"
        junctions: "0"
      - line: mzwryA}kvic@`Eqi@gOkCmD_A
        junctions: 1 3
      - street: Honvéd tér
        line: ajxryA{|wic@nCo\
        junctions: 0 1
      - street: Stollár Béla utca
        line: qexryAkzxic@lKopAlIaeAdIaaA
        junctions: 0 1 2 3
      - street: Bajcsy-Zsilinszky út
        line: odwryA_t_jc@uWJaCaBwMkI
        junctions: 0 1
      - street: Nyugati aluljáró
        ground: passage
        line: _pxryAaa`jc@mA_BiAuB
        junctions: "2"
  - route: sad-tank to wind-up-trabant
    paths:
      - street: Bem rakpart
        line: assryAakaic@{h@?oASem@Kg`AIe`@Owc@OkSU
        junctions: 0 1 4 7
  - route: dead-squirrel to lunar-rover
    paths:
      - street: Balaton utca
        line: _xzryA_~ric@nAkNfKymAxByW
        junctions: 0 3
      - street: Honvéd utca
        line: mezryA_uvic@~q@lNtYjG
        junctions: 0 1 2
      - street: Honvéd utca
        line: "}uwryA}jvic@hCj@"
        junctions: "0"
      - line: sqwryAqivic@rDsi@
        junctions: "1"
      - street: Szemere utca
        line: _lwryAetwic@rQ`DlA^
        junctions: 0 2
      - street: Markó utca
        line: "}vvryAcnwic@bCoZ"
        junctions: 0 1
      - street: Szemere utca
        line: yrvryAsixic@zKjCvl@`Ops@tEdDTdGu@dc@kEnAIvC_@x@I`^wE
        junctions: 0 2 4 7 10
      - street: Báthory utca
        line: "}ipryAg~wic@gAmTy@cO"
        junctions: 0 2
      - street: Hold utca
        line: _npryAycyic@dKiC|DkF
        junctions: 0 2
  - route: wind-up-trabant to dead-squirrel
    paths:
      - street: Bem rakpart
        line: yu_syAocbic@U^
        junctions: "0"
      - line: ov_syAobbic@?^?H?J
        junctions: 1 2
      - street: Bem rakpart
        line: ov_syAy`bic@T?GhAGT?TE^?HGjBMjDGtBc@~AM^Uh@MT}AJDhB
        junctions: 1 7 8 10 11 13 14
      - ground: steps
        line: "{|_syAueaic@FjC"
      - street: Bem rakpart
        line: s|_syAiaaic@TjGqE^
        junctions: "1"
      - line: ob`syA}w`ic@oA`Ek@hB{DTiCH?_Ac@?
        junctions: 1 4 5
      - ground: steps
        line: uq`syAqo`ic@?jG
      - line: uq`syAeg`ic@y@J
      - ground: bridge
        line: os`syAyf`ic@M?
        junctions: "1"
      - street: Margit híd
        ground: bridge
        line: "}s`syAyf`ic@aAaFq@cSaAuF?_@EcPiCiaFTaGtA_Hb@eBzjAczEhEmRx@aE~AaH"
        junctions: 0 7 11
      - street: Jászai Mari tér
        ground: bridge
        line: sb~ryAapqic@h@_B`Ai@
      - street: Jászai Mari tér
        line: g_~ryAktqic@|AUzDt@
        junctions: "2"
      - street: Szent István körút
        line: mv}ryAksqic@b@uDb@kDNaD
        junctions: 0 1 2 3
      - street: Jászai Mari tér
        line: us}ryAocric@oF_C
        junctions: 0 1
      - street: Szent István körút
        line: e{}ryAogric@hOsl@
        junctions: 0 1
  - route: no-compote to dirty-fred
    paths:
      - street: Clark Ádám tér
        line: "}v`ryAaccic@oAiCc@~C"
        junctions: 0 1
      - street: Lánchíd utca
        line: qz`ryAkbcic@aAtC
      - street: Clark Ádám tér
        line: s|`ryAu}bic@_@d@}@dAqCtA}CH{B_AkBuB
        junctions: 2 4 6
      - street: Fő utca
        line: iparyA_}bic@qEuC
        junctions: 0 1
      - street: Clark Ádám tér
        line: "{varyAuacic@LkCy@uBgAuB"
        junctions: 0 2 3
  - route: money-blower to theodor-herzl
    paths:
      - street: Erzsébet tér
        ground: square
        line: imbryAyy|ic@tMuAnMuAxJiAdWkCtDi@x@K
        junctions: 0 1 2 3 4 5 6
  - route: checkered-eared-rabbit to pinocchio
    paths:
      - line: g|_ryA_eaic@vHaGbJwNzFcRhAmP
        junctions: 0 3
      - street: Sikló utca
        line: e}~qyAkacic@b@_@
      - ground: steps
        line: a|~qyAkbcic@ZjAx@k@c@uA
      - ground: passage
        line: oz~qyAadcic@U_A
        junctions: "1"
      - street: Sikló utca
        line: e{~qyAafcic@qd@xW
        junctions: 0 1
      - street: Clark Ádám tér
        ground: square
        line: w``ryAgmbic@eGJoAkAc@_B[Hy@_@s@_A[kBeBkF
        junctions: 0 1 8
      - street: Clark Ádám tér
        line: "}t`ryAu_cic@_AkB"
        junctions: 0 1
      - street: Széchenyi lánchíd
        ground: bridge
        line: yxcryAikoic@s@_@kBuA
        junctions: "0"
      - ground: bridge
        line: y}cryA_ooic@iCT_AT
      - street: Széchenyi István tér
        line: cddryAsmoic@s@RiOjFqSvH
        junctions: "3"
  - route: no-compote to balloon-dog
    paths:
      - street: Clark Ádám tér
        line: ao`ryAcpcic@S_Ay@uF]uC
        junctions: 0 1 2 3
      - street: Lánchíd utca
        line: mr`ryAo~cic@wJkA
        junctions: "0"
      - street: Clark Ádám tér
        line: e~`ryA{`dic@{BUeB_A
      - street: Széchenyi lánchíd
        ground: bridge
        line: gearyAqcdic@y@uAeBkEq@iC_`AutIT_Eb@kCp@kC|AuC
        junctions: "6"
      - ground: bridge
        line: ofcryAazoic@vAu@dBi@
      - street: Széchenyi István tér
        line: q`cryAa}oic@dIuBn^aLdIuAb@uB
        junctions: "4"
  - route: paddington-and-bear to queen-elizabeth
    paths:
      - street: Fazekas utca
        line: agvryA{pwhc@y]uC}AK
        junctions: 0 2
      - street: Kacsa utca
        line: yhwryA}uwhc@LvETjEvCph@
        junctions: 0 1 3
      - street: Varsányi Irén utca
        line: "}bwryAg_vhc@~H~w@"
        junctions: 0 1
      - street: Szász Károly utca
        line: "}xvryAgfthc@}AR"
        junctions: 0 1
      - street: Varsányi Irén utca
        line: "{{vryAsethc@TvC"
        junctions: 0 1
      - street: Szász Károly utca
        line: e{vryA{`thc@gt@jJ
        junctions: "0"
      - line: mpxryAoushc@Mt@
      - street: Szász Károly utca
        line: "{pxryAysshc@sN~BcLHwH`CqCtBy@h@q@j@q@t@aAr@"
        junctions: 3 4 6 8
      - street: Keleti Károly utca
        line: "}bzryAwashc@aCtBy@jBcE`IGtAmDbTeFxYeGx[}Ffb@[tEs@~BaCbQ}M``A[pB"
        junctions: 0 1 7 9 13
      - street: Kitaibel Pál utca
        line: ib|ryAo|khc@s@[
        junctions: 0 1
      - street: Keleti Károly utca
        line: "}c|ryAk}khc@UhA}CnUgFx_@?Tc@tC{I|q@gArLuDja@"
        junctions: 0 1 6 7 8
      - street: Tizedes utca
        line: wd}ryAm{fhc@pb@zb@
        junctions: 0 1
      - street: Kis Rókus utca
        line: ea|ryAqwehc@ZaA
        junctions: 0 1
      - street: Millenáris park
        line: i`|ryAsyehc@rBjBjQlQfM`L
        junctions: 0 2 3
  - route: pinocchio to harry-houdini
    paths:
      - street: Széchenyi István tér
        line: ckeryAq~nic@gAaIuA_DoAwJc@wGBmAH}Dj@kE]_D[kDzPaGlI_D
        junctions: 0 8 9 11
      - street: Zrínyi utca
        line: kwdryAihqic@OaCaAaRgAoS[_Hq@cNcCqe@SuEUaGGu@}Ac^yA{[iBea@{Bk_A
        junctions: 0 3 7 9 12 13
      - street: Szent István tér
        ground: square
        line: gqeryAsazic@kCqk@}@cS
        junctions: 0 2
      - street: Szent István tér
        line: o}dryA_h|ic@}Cat@wAm\OkEy@aN
        junctions: 0 3 4
      - street: Révay utca
        line: ogeryA}o_jc@q@mIi`@is@
        junctions: 0 2
  - route: hanna-szenes to stalins-boots
    paths:
      - street: Rottenbiller utca
        line: ceqryAmqbkc@_RxYqCjE
        junctions: 0 2
      - street: Lövölde tér
        line: u|qryAgpakc@aYgf@cBU}D`E
        junctions: "0"
      - street: Városligeti fasor
        line: y_sryAcrbkc@kB_@k|@yiC[uDb@wD
        junctions: "4"
      - street: Bajza utca
        line: i`uryAkigkc@yETkBtB
        junctions: 0 1 2
      - street: Városligeti fasor
        line: ojuryA_egkc@}A_Ek@aB]_AwT}m@
        junctions: 0 4
      - line: oevryA__ikc@kD`D
        junctions: 0 1
      - street: Városligeti fasor
        line: "{jvryA}yhkc@uIeWuo@inByk@{~AuRgj@aA_D"
        junctions: 0 1 2 5
  - route: swinging-vuk to balloon-dog
    paths:
      - street: Szent Gellért rakpart
        line: iyoqyA}goic@aA~Ai@~@
        junctions: 0 1
      - ground: bridge
        line: u|oqyA}boic@eB`CaAh@oA^oA?uA_@gAu@eBiB
      - street: Erzsébet híd
        ground: bridge
        line: aopqyAqboic@gAkBy@kBqEmR_eB__HqEmU
        junctions: "5"
      - ground: bridge
        line: gftqyAesyic@vA_A
        junctions: "0"
      - street: Erzsébet híd
        ground: bridge
        line: octqyAeuyic@Lh@
      - ground: steps
        line: actqyA{syic@vCvK
      - street: Március 15. tér
        ground: square
        line: i~sqyAcgyic@`CjJ
        junctions: "1"
      - street: Belgrád rakpart
        line: gzsqyAw{xic@gA~@qQbM}F~E{D`B
        junctions: "0"
      - street: Petőfi tér
        line: "{|tqyAqaxic@qEh@gK^_PjC"
        junctions: "3"
      - street: Március 15. tér
        ground: square
        line: u`vqyA{zwic@mDjBLr@T`C
        junctions: 0 1 2 3
      - street: Petőfi tér
        ground: square
        line: _evqyAyqwic@LjCTtGcEjG
        junctions: 0 1 2 3
      - street: Duna korzó
        line: _jvqyAk|vic@cL`I{DjCqLjIgDtBkGjEcaA|m@gh@xYk@^
        junctions: 0 1 2 3 4 8
      - street: Belgrád rakpart
        line: "}d{qyAwnsic@c@TuAt@mPjIeSlKcn@bZ"
        junctions: 0 1 3 4 5
  - route: swinging-vuk to mr-beans-teddy
    paths:
      - street: Erzsébet híd
        ground: bridge
        line: gftqyAesyic@iCmO
        junctions: "0"
      - ground: bridge
        line: qjtqyAsczic@aE{\uIyZ
      - street: Duna utca
        line: i{tqyAi}{ic@oCkK
      - street: Váci utca
        line: y_uqyAui|ic@k@uAk@u@sBkA
        junctions: "2"
      - street: Szabad sajtó út
        line: efuqyAmp|ic@eB_Fy@kC
        junctions: 1 2
      - street: Váci utca
        line: ekuqyAy{|ic@mF~C
        junctions: 0 1
      - street: Szabad sajtó út
        line: sruqyAyv|ic@s@uB
        junctions: 0 1
      - street: Váci utca
        line: gtuqyAoz|ic@uFvD{UvP_RvIU?gF~BoKjEoY`LaE~AmZbOeZxS_UvPkIjHmB~A}CtCuZnX
        junctions: 0 2 3 5 6 7 9 13 14 15
      - street: Vörösmarty tér
        ground: square
        line: "{u|qyAq|wic@}AtAqEaOo^tIsPjE_K^"
        junctions: 0 1 2 3 4 5
  - route: theodor-herzl to franz-joseph
    paths:
      - street: Wesselényi utca
        line: cf|qyAuchjc@XBtAh@`A`@vArA
        junctions: "2"
      - street: Herzl Tivadar tér
        line: y}{qyAq~gjc@Z`Bb@tB
        junctions: "1"
      - line: y{{qyAywgjc@Tt@
      - street: Károly körút
        line: c{{qyAcvgjc@LhA
      - line: uz{qyAysgjc@\jAp@hBvAjC
        junctions: 2 3
      - street: Károly körút
        line: mu{qyAwigjc@tFwH|MaJhC_Brf@mV
        junctions: 0 3 4
      - ground: steps
        line: "{ryqyA_yhjc@dBaA"
        junctions: 0 1
      - street: Astoria, aluljáró
        ground: passage
        line: uoyqyAa{hjc@Lt@TSb@Ux@kGhC_AzBhAZU
        junctions: 0 2 7
      - ground: steps
        line: qbyqyAmcijc@j@`D
        junctions: 0 1
      - street: Kossuth Lajos utca
        line: eayqyAk~hjc@xEx\
        junctions: 0 1
      - street: Magyar utca
        line: kzxqyAq`hjc@vb@cT|K_Gz_@cQ
        junctions: 0 2 3
      - street: Ferenczy István utca
        line: yhvqyAyoijc@bBhAnF`@
        junctions: 0 1
      - line: e~uqyAmlijc@jB^hHtA
        junctions: 1 2
      - street: Magyar utca
        line: oquqyAwhijc@zD?
        junctions: 0 1
      - street: Ferenczy István utca
        line: skuqyAwhijc@Fr@Lt@j@t@ZT
        junctions: "0"
      - street: Magyar utca
        line: uhuqyAacijc@\?L?\?b@_@T_@LU
        junctions: 2 6
      - line: cduqyAweijc@dBt@~@~@vAtCfA~C`Ai@rB_@RKfDT
        junctions: 0 4 6
      - street: Henszlmann Imre utca
        line: kntqyAkzhjc@hCtB|A`B~@~BTjC
        junctions: 3 4
      - line: mdtqyAgkhjc@lBuAfA_A
        junctions: 0 2
      - street: Henszlmann Imre utca
        line: w~sqyA}ohjc@bV|t@
        junctions: 0 1
      - street: Egyetem tér
        ground: square
        line: sgsqyA_zfjc@bBiAjEK~EkNvCmIlBuFnCtC~J`K
        junctions: 0 6 7
      - street: Szerb utca
        line: m~qqyAmmgjc@nRlUlUdWxL`OvOxXpH`Jb]fc@|AhB
        junctions: 0 1 2 4 5 7
      - street: Váci utca
        line: iknqyAibcjc@xGuGtUySxXcW
        junctions: 0 1 2 3
      - street: Fővám tér
        ground: square
        line: _rlqyA}wdjc@vJnX|AuBlBkB
        junctions: 0 1 3
      - street: Fővám tér
        line: "{_lqyAoedjc@vCtG"
        junctions: "0"
      - line: c{kqyAy|cjc@|AJ
        junctions: "1"
      - street: Fővám tér
        line: exkqyAm|cjc@vC`F
        junctions: "0"
      - street: Molnár utca
        line: mskqyAkucjc@`C?
        junctions: "1"
      - street: Fővám tér
        line: kokqyAkucjc@~C~B
        junctions: "0"
      - ground: steps
        line: kjkqyAkqcjc@hCT\kAp@_A
        junctions: 1 3
      - street: Fővám tér
        line: qckqyAaucjc@dBjE
        junctions: 0 1
      - line: k`kqyAuncjc@bE?
        junctions: 0 1
      - street: Fővám tér
        line: gzjqyAuncjc@dDhBhCvF
        junctions: 0 1 2
  - route: checkered-eared-rabbit to buda-dog-market
    paths:
      - street: Színház köz
        line: q}`ryAm{_ic@yG~AcJ`DaOjEgH~E
        junctions: "0"
      - line: yjbryA_f_ic@aF`Ey@^
        junctions: "2"
      - street: Király lépcső
        ground: steps
        line: usbryA}~~hc@wHlLwCjGiCjHwClLy@jGF~FzBbNRjC
        junctions: 0 7 8
      - line: ihcryAmn|hc@NtB
        junctions: 0 1
      - street: Hunyadi János út
        line: ygcryAwj|hc@U?s@RuA^mIjDeDtBwAjAeDtD}^ze@sIlJwCtBcChAaC^gFt@mFH{Gs@eNaBoTiB_DHgCj@qCr@uD`BcLjG
        junctions: 0 16 22
      - line: wxhryA}uyhc@UuA
        junctions: 0 1
      - ground: steps
        line: myhryAsxyhc@?G
        junctions: "0"
      - street: Szeder lépcső
        ground: steps
        line: myhryA{xyhc@Ew@
      - line: syhryAszyhc@MaA
        junctions: "1"
      - street: Szeder lépcső
        ground: steps
        line: azhryAu|yhc@UuD
        junctions: "0"
      - line: wzhryAkbzhc@Gu@M_AL_CF_@
        junctions: 1 2 3 4
      - street: Szabó Ilonka utca
        line: wzhryAakzhc@mBKmD?oCTmN`E}HhCaH`De~@n_@}j@xUyn@n^_FtDmDjFoHbLuKn]wAx]
        junctions: 0 4 5 7 8 13 14
      - street: Jácint lépcső
        ground: steps
        line: "{jpryA_mthc@uRj@"
        junctions: "0"
      - street: Jácint lépcső
        line: q~pryAskthc@gMH
        junctions: "1"
      - street: Jácint lépcső
        ground: steps
        line: ylqryAikthc@iViA
        junctions: 0 1
  - route: fourteen-carat-car to harry-houdini
    paths:
      - street: Dob utca
        line: aulryAo`akc@fAtCzf@bkAr_@teAfAvCda@jbAl\j~@vAtD~@tBb@hAr@tA|A`EhJlS`Thn@pEn[hMh|@
        junctions: 0 2 4 5 6 7 10 11 12 13 14 15
  - route: swinging-vuk to theodor-herzl
    paths:
      - street: Haris köz
        line: yewqyAgx{ic@qJ}e@gFmPoY}o@
        junctions: 0 3
      - street: Pilvax köz
        line: csxqyAqa_jc@{f@u`A]k@
        junctions: 0 2
      - street: Kamermayer Károly tér
        line: "}{yqyAsdajc@aC_EuDwH"
        junctions: 0 1 2
      - street: Vitkovics Mihály utca
        line: uezqyAktajc@[kEiCaMeZwjAc@k@[iBcEwE
        junctions: 0 2 3
      - line: en{qyA_`ejc@oRmT{DkEoAuA
        junctions: "3"
      - street: Károly körút
        line: aj|qyAo~ejc@xQqe@x@uC
        junctions: 0 2
  - route: lunar-rover to rezso-seress
    paths:
      - street: Báthory utca
        line: iwpryAo||ic@oFmoAc@mK
        junctions: 0 1 2
      - street: Bajcsy-Zsilinszky út
        line: "}_qryAky_jc@{PS"
        junctions: 0 1
      - street: Nagymező utca
        line: yqqryA_z_jc@eBaDuAkITkGhVgb@~]qj@|\qk@h]}j@b[gg@~]qk@fAhA|DkGhEkH~HmMhEuGtDwGZ_@nAuBkB_Dp@_AtDmGjBuCx@_B|Woa@jm@kz@~OcU
        junctions: 0 3 4 5 6 7 8 9 18 19 20 21 23 24 25
      - street: Király utca
        line: a`hryAamnjc@{U}i@
        junctions: 0 1
      - street: Akácfa utca
        line: "}vhryA_xojc@dmAovA"
        junctions: 0 1
  - route: mr-beans-teddy to franz-joseph
    paths:
      - street: Váci utca
        line: ekuqyAy{|ic@rGaEjE_BrBJ
        junctions: "0"
      - street: Duna utca
        line: qxtqyAod}ic@|A~@
        junctions: "1"
      - street: Váci utca
        line: sutqyAob}ic@ZwFrBiBrLaIvOmKxVaRv`@{]v[cYlNyOzc@ed@x[e[
        junctions: 0 1 4 6 8 9 10
  - route: skala-kope to rezso-seress
    paths:
      - street: Teréz körút
        line: "{xwryAa|ajc@fAwGnAuJ"
      - line: ctwryAopbjc@MaE
      - street: Jókai utca
        line: qtwryAqvbjc@y@uFzPbZx@uBfAi@hAu@dFuF~Yga@vJwMbEuF|AuC~CkFf`@}i@`Y{_@pEkG|\{d@fAiBfYq_@~EuGx[gc@nTcZ
        junctions: 1 2 3 5 7 9 11 12 13 14 16 17 18 19 20
      - street: Jókai tér
        line: oloryAg|kjc@fKcNdh@}s@b@_AnFmH
        junctions: 0 1 3 4
      - street: Liszt Ferenc tér
        ground: square
        line: mnmryAwknjc@rBuCj@iAb]qd@
        junctions: 0 1 2 3
      - street: Paulay Ede utca
        line: iklryAixojc@xGvM
        junctions: 0 1
      - street: Liszt Ferenc tér
        ground: square
        line: oblryAqiojc@GH
        junctions: 0 1
      - street: Paulay Ede utca
        line: wblryAgiojc@jLxR\~ClRz]
        junctions: 0 3
      - street: Hegedű utca
        line: _akryAqqmjc@tm@u{@tRoW
        junctions: 0 1 2
      - street: Király utca
        line: s~hryAwfpjc@tFvM
        junctions: 0 1
  - route: winnie-the-pooh to dr-bubo
    paths:
      - street: Dózsa György út
        line: e`wryA}gukc@`CuC
        junctions: 0 1
      - street: Damjanich utca
        line: c|vryAslukc@yBuF
        junctions: 0 1
      - street: Dózsa György út
        line: "}_wryAitukc@_DaI"
        junctions: 0 1
      - street: Dvořák sétány
        line: "}dwryAk~ukc@}AaE{BaG"
        junctions: 0 1 2
      - street: Promenád
        line: wkwryAolvkc@eBuEeDwI
        junctions: 0 1 2
      - street: Dvořák sétány
        line: ctwryA}}vkc@sNo_@uAuDeBuEsBwG
        junctions: 0 3 4
      - street: Ocskay László út
        line: gmxryAqsxkc@mBtA
        junctions: 0 1
      - street: Dvořák sétány
        line: upxryA{pxkc@iL{]gDuGeDuB
        junctions: 0 3
      - line: mhyryAc|ykc@kBtB
        junctions: 0 1
      - street: Dvořák sétány
        line: ykyryAmxykc@cCuAsB_@kB?oCIoWtBiE^yGh@qCUeD_@kGiD{GaF_FkC
        junctions: 0 5 12
      - street: Olof Palme sétány
        line: ae|ryA{hzkc@\kC
        junctions: 0 1
      - street: Dvořák sétány
        line: cd|ryAgmzkc@gDiB_FH
        junctions: 0 1
      - street: Zichy Mihály út
        line: kp|ryAgpzkc@}AiA
        junctions: "1"
      - street: Winston Churchill sétány
        line: is|ryAqrzkc@aCaB{IkDuDIkG`GqEjG_FtCyEtBgF~@oF^aJImDIuD_@iJkC}HuCqEuD_DaGaT}m@wOgg@
        junctions: 0 1 3 14 18
      - street: Liezen-Mayer sétány
        line: gpasyAco}kc@mDuBuFuBwCu@
        junctions: 0 3
      - line: cbbsyAex}kc@qCaJsDaLeIcX
        junctions: 0 1 2
      - ground: steps
        line: ovbsyAmi_lc@qCmI
      - line: a{bsyA{s_lc@uAuDgPed@gCaD
        junctions: 1 2 3
      - street: Konrad Adenauer út
        line: gscsyAycalc@mNrn@
        junctions: 0 1
      - line: ubdsyAet_lc@iC_By@u@mFkDUuBc@kBeBiB}AuB{BaBUs@MkBaCkEkBuC
        junctions: 0 1 3 11 12
      - street: Hermina út
        line: sdesyAm_alc@we@~w@
        junctions: 0 1
  - route: skala-kope to harry-houdini
    paths:
      - street: Bajcsy-Zsilinszky út
        line: "}xsryA_z_jc@xb@UdB?|C?nA?x@?tPTfA?|A?"
        junctions: 0 1 5 7 8
      - street: Bajcsy-Zsilinszky út
        line: "}_qryAky_jc@pE?fWT"
        junctions: 0 2
      - street: Hajós utca
        line: capryAux_jc@pCkDbcAypAz_@qf@d\eb@rQoWjBiCzr@waA
        junctions: 0 2 3 4 6 7
      - street: Andrássy út
        line: opiryAezgjc@rNxVpJlPhx@nqAv[ph@
        junctions: 0 1 2 3 4
  - route: wind-up-trabant to queen-elizabeth
    paths:
      - street: Árpád fejedelem útja
        line: aoasyAgbbic@{@]k@_@_Ai@y@KgAJkERcGj@{B^
        junctions: 6 7 8
      - line: wjbsyAobbic@LtBTjCF~AT~BLjEFjFv@`FpC`Gj@hCcE|f@q@hA
        junctions: 0 1 2 3 5 6 7 8 9 10 11
      - street: Vidra utca
        line: _hbsyA_h_ic@D`C?hB\tA
        junctions: 0 1 3
      - street: Árpád fejedelem útja
        line: "{fbsyA}}~hc@~@I\\?Z?nAK"
        junctions: 0 2 4
      - street: Vidra utca
        line: q`bsyAs~~hc@xE~v@
        junctions: 0 1
      - street: Frankel Leó út
        line: wyasyAsf}hc@hO_DdDk@
        junctions: 0 2
      - street: Margit körút
        line: gdasyA_m}hc@F`DDtBF~BjBlgA
        junctions: 0 2
      - line: e`asyAywzhc@}AtD
      - street: Margit körút
        line: ccasyAcrzhc@[jB
        junctions: "1"
      - street: Margit utca
        line: _dasyAwnzhc@]~@c@jB
        junctions: 0 2
      - street: Margit körút
        line: afasyAkizhc@GtE
        junctions: "0"
      - street: Török utca
        line: ifasyAubzhc@nAHzG`C
        junctions: "2"
      - street: Margit körút
        line: "}z`syAi~yhc@`EhBvAJ"
        junctions: 0 1 2
      - line: cr`syAszyhc@p@u@
        junctions: "0"
      - street: Margit körút
        line: qp`syAi|yhc@`AUjw@zd@dDjB|Ah@r@^vEtAxCjAhEtA~QjHx@TxLtEtPjHbJjFxBjCzBjCnC~EtDbKnHvW~O~p@
        junctions: 1 2 3 4 6 12 13 19
      - street: Keleti Károly utca
        line: unzryAqathc@GT[hA
        junctions: "0"
      - street: Margit körút
        line: yozryAq~shc@x@`E
      - street: Keleti Károly utca
        line: _nzryAoxshc@DhB
      - street: Margit körút
        line: ymzryAeushc@Tj@
        junctions: "1"
      - street: Keleti Károly utca
        line: cmzryAysshc@T~Fb@tA
        junctions: 0 1
      - street: Margit körút
        line: ikzryAcishc@TjBj@~AfAtC
        junctions: 1 2 3
  - route: skala-kope to hanna-szenes
    paths:
      - street: Teréz körút
        line: kvwryAg~bjc@Zu@nAaD
        junctions: 0 1
      - street: Jókai utca
        line: _swryA_ecjc@gAiBoAaB
        junctions: "1"
      - line: wwwryAkkcjc@kBiCaAkB_AuB
        junctions: 2 3
      - street: Teréz körút
        line: e_xryAwvcjc@jB_C|TeY
        junctions: 0 1 2
      - street: Eiffel tér
        ground: square
        line: "{ewryA}tdjc@lBiCqCmGoA_ChA_Bgm@cnA"
        junctions: 0 1 2 4 5
      - line: muxryAywgjc@lNyQ~EuB`AiAxBuC
        junctions: 0 3 4
      - street: Eötvös utca
        line: cywryAiuhjc@fDkE
        junctions: 0 1
      - street: Podmaniczky utca
        line: "{swryAu{hjc@m\\sp@"
        junctions: 0 1
      - street: Csengery utca
        line: iqxryAimjjc@~aAytAxi@_u@ngAezAfd@kp@nGiJp@_A~EwGr@iArBaC|`@qi@
        junctions: 0 1 2 3 5 6 7 8 9 10
      - line: o}oryAulujc@c@wJ?uA?S?aEx@kG
        junctions: 0 5
      - street: Csengery utca
        line: y|oryAejvjc@`AuBp@uBx@kC
        junctions: "0"
      - line: kworyA}uvjc@T_DTuCh@kDTwEF_FMaIOwIEkJGaDUkE
        junctions: 3 10
      - street: Szófia utca
        line: yuoryAk~xjc@wg@kdAk@kAi@iAm\}o@
        junctions: 0 2 4
      - street: Rózsa utca
        line: u~qryAky|jc@lc@sm@p@u@to@u`A
        junctions: 0 2 3
  - route: mekk-elek to wind-up-trabant
    paths:
      - street: Vérmező út
        line: onsryAyrhhc@_KuJ
        junctions: "0"
      - street: Széna tér
        line: ozsryAo~hhc@wAmL
        junctions: "1"
      - street: Margit körút
        line: g}sryA}kihc@}A?}CIqC?oAuBgAaC
        junctions: 0 1 2 3 4 5
      - street: Széna tér
        line: mntryA_tihc@q@Tk@IoAU
        junctions: "0"
      - street: Margit körút
        line: "{stryAitihc@wCkC"
        junctions: "1"
      - street: Margit körút
        line: _auryAk`jhc@sIkIae@sh@gAuCyOyVuF_IiJeUuFmQ_FmQmDmP{GmZiO_t@}AkIkNgh@gAaDaAuEmPiq@cVu}@i@kFs@uC
        junctions: 0 1 3 8 9 12 13 14 16 18 19
      - street: Horvát utca
        line: eg{ryAgtwhc@sBj@aChA
        junctions: 0 1
      - street: Margit körút
        line: "{n{ryAqpwhc@kBuG"
        junctions: "1"
      - street: Horvát utca
        line: gr{ryAgywhc@{B~C
        junctions: 0 1
      - street: Margit körút
        line: cv{ryAgtwhc@}YwOaJkDcQkH
        junctions: "0"
      - street: Fekete Sas utca
        line: gn}ryAwsxhc@aA_@aAk@sB_A_K_EaEaB{GuD
        junctions: 1 2 3 4 6
      - street: Margit körút
        line: "}p~ryA{fyhc@cSkKwe@eW_Ai@oAe[UwKb@_CLkCEkG"
        junctions: 0 2 6 7 8
      - street: Tölgyfa utca
        line: so`syAmf|hc@wC_D
        junctions: "0"
      - street: Margit körút
        line: kt`syAmk|hc@UoWGaM
        junctions: "2"
      - street: Frankel Leó út
        line: iu`syA_r}hc@oAh@aCj@gATM?aARq@TaAH
        junctions: 0 1 2 5 6 7
  - route: no-compote to buda-dog-market
    paths:
      - street: Clark Ádám tér
        line: qiaryAqpbic@`ArAnAbK
        junctions: 0 2
      - street: Hunyadi János út
        line: _earyAyabic@aAhCqz@ri@ySvPeIjIoAjBy[~|@aHxRuA~DeDvGy]pj@eB^{Bt@}AtBi@t@yCjDyBhCmB`AaE~@w`@`G
        junctions: 0 2 4 6 7 8 9 11 13 19
      - street: Szabó Ilonka utca
        line: "{ohryAkizhc@sBR_Ds@gAU"
        junctions: 0 3
  - route: meerkat to lisa-simpson
    paths:
      - street: Bókay János utca
        line: yjeqyAc}mkc@|JfH`H`Fjd@d\
        junctions: 1 2 3
      - street: Üllői út
        line: mpcqyAsolkc@y@jE_U~{@[~AaA`EmUj}@[tAe@tBkU~~@e@`Cq@tC}Knd@yGdWMh@sBjIk]dqAaAtCcBtFqJz[oHl[
        junctions: 0 3 6 9 11 13 16 18 19
      - line: gohqyAmt~jc@fFvD
        junctions: 0 1
      - street: Üllői út
        line: _hhqyAun~jc@aFlTU~@gA`FoAjF_A~DOt@Mj@EPe@vBgAjDMt@gAjEmB`IM^_DvJaOzd@eNpb@yV|q@Uh@_FbN_F`N]~@
        junctions: 0 1 2 4 9 10 11 13 14 15 16 17 18 19 22
      - street: Köztelek utca
        line: imkqyAiyvjc@\jARt@nF`NdGxPbSpi@vAtD|c@xlA
        junctions: 0 3 4 5 6 7
      - street: Ráday utca
        line: g`iqyAivqjc@aRtL
        junctions: 0 1
      - street: Mátyás utca
        line: isiqyAshqjc@x[l~BxXj}@rGlUvC`KtFbRx@tCZ`C
        junctions: 0 1 2 3 4 6 7
      - street: Fővám tér
        line: "}dgqyAmlijc@fDHzD~@pCjAfAhA"
        junctions: 0 3
      - street: Közraktár utca
        line: _sfqyAmeijc@LjBGjE
      - street: Salkaházi Sára rakpart
        line: yrfqyAu{hjc@MtCU~BMjA
      - street: Fővám tér
        line: ktfqyAsphjc@b@T
        junctions: "1"
      - street: Közraktár utca
        line: gsfqyA}ohjc@x@rAb@`A
        junctions: 0 1
      - line: ipfqyAgkhjc@x@^\RZJhAH
        junctions: 2 4
      - street: Salkaházi Sára rakpart
        line: kjfqyA}hhjc@D`DUtC_AzA
        junctions: "0"
  - route: yoda to footprint
    paths:
      - street: Szent Gellért tér
        line: eddqyAqj}ic@`KI`CHb@I
        junctions: 0 2 3
      - street: Budafoki út
        line: "}rcqyA{j}ic@ZU"
        junctions: 0 1
      - street: Szent Gellért tér
        line: arcqyAqk}ic@FuC?aDk@S[u@aAkGgAmI
        junctions: 0 1 2 5 6
      - street: Műegyetem rakpart
        line: kxcqyAmj~ic@n@w@V]nHaJnFuGvCkDpOmRzm@_s@~HaKlIaKnnAezAr@_AZ_@nA_BfAkAj@u@
        junctions: 0 2 3 5 6 7 8 9 10 11 12 13 14 15
      - street: Bertalan Lajos utca
        line: kt}pyAakejc@c@kE
        junctions: "0"
      - street: Műegyetem rakpart
        line: ou}pyAmqejc@nA_EfAaBbXc]tk@_r@zDuEdDuD
        junctions: 3 4 6
      - street: Egry József utca
        line: "{_{pyA_xhjc@gAaD"
        junctions: 0 1
      - street: Műegyetem rakpart
        line: cb{pyAa}hjc@jGaH
        junctions: 0 1
      - street: Egry József utca
        line: wyzpyAcfijc@q@_A
        junctions: "0"
      - line: i{zpyAchijc@OI[I
        junctions: "2"
      - street: Műegyetem rakpart
        line: u|zpyAwhijc@pEaE
        junctions: "0"
      - line: cvzpyAynijc@FuAL_B
        junctions: "1"
      - street: Goldmann György tér
        line: muzpyAotijc@bb@gc@nMaOlPmQ~MwNfMmP
        junctions: 1 4
      - street: Pázmány Péter sétány
        line: cuwpyAm|ljc@dIwH
        junctions: "1"
      - street: Goldmann György tér
        line: "}jwpyAefmjc@`AjD"
        junctions: 0 1
      - street: Pázmány Péter sétány
        line: "{hwpyAy`mjc@dDkDf^yXjEkCfKuFhJkE~H_@|YwLdSaI|TkIhRkGjXaItRkFbQkE~TuEfRkDvWkE~b@wF|P`@n[kCpJkAfWiBtNkB"
        junctions: 0 6 12 17 22
      - street: Neumann János utca
        line: _}ipyAk|qjc@|C^nAj@nA~@j@~@
        junctions: 0 3 4
  - route: money-blower to hanna-szenes
    paths:
      - street: Bank utca
        line: "{zjryAm}zic@oHezA"
        junctions: 0 1
      - street: Podmaniczky Frigyes tér
        line: kdkryAsx}ic@}Ail@Gi@EwL
        junctions: 0 1 3
      - street: Bajcsy-Zsilinszky út
        line: wgkryA_u_jc@{G?gH?
        junctions: 0 2
      - street: Dessewffy utca
        line: "{ykryA_u_jc@eIwMwT{^s]gk@"
        junctions: 0 2 3
      - street: Andrássy út
        line: opiryAezgjc@wq@wmAyfAihB{IaOqQe\
        junctions: 0 1 2 3
      - street: Oktogon
        line: ohnryAo_ojc@aC_@_IKsISkBaEy@_Bc@u@c@_Ay@_BaAaCoAc\?kCp@_BtDmGp@_B
        junctions: 1 2 4 6 8 11 12 13 14
      - street: Andrássy út
        line: eforyAgeqjc@{Uo_@_e@iw@
        junctions: 0 1 2
  - route: diver to meerkat
    paths:
      - street: Erzsébet körút
        line: e`bryAeq}jc@bEu@
        junctions: "0"
      - street: Dohány utca
        line: azaryA{r}jc@p@~C
        junctions: "1"
      - street: Erzsébet körút
        line: oxaryA{m}jc@rZuHjn@wOnMaC
        junctions: 0 2 3
      - street: József körút
        line: ___ryAkl~jc@nEu@hMuBpg@kG
        junctions: 0 2 3
      - street: Népszínház utca
        line: sa}qyAcz~jc@tAkG
        junctions: 0 1
      - street: József körút
        line: "}~|qyAob_kc@`A^dBSnAK"
        junctions: 0 1
      - street: Népszínház utca
        line: ew|qyAob_kc@h@kEfFo]hA^
        junctions: "2"
      - street: Bacsó Béla utca
        line: il|qyAkf`kc@|cCgl@x@Ux[aJp@S
        junctions: 1 4
      - street: Rákóczi tér
        ground: square
        line: egwqyA_`bkc@|MwFzIuDdUwJ
        junctions: 0 1 2 3
      - street: Német utca
        line: ewuqyAeybkc@ztAgk@vgAo_@tAk@zIkD
        junctions: 0 1 3 4
      - street: Horváth Mihály tér
        line: _kpqyAulekc@zB_@
        junctions: 0 1
      - street: Horváth Mihály tér
        ground: square
        line: cgpqyAumekc@GuB
        junctions: "0"
      - street: Horváth Mihály tér
        line: kgpqyAkqekc@nA_@
        junctions: "1"
      - street: Horváth Mihály tér
        ground: square
        line: "{dpqyAkrekc@~EiBpOuBfAHb@?\\sl@FuALwRT_Bb@_Ap@k@TUx@t@"
        junctions: 0 3 4 5 11 12
      - street: Hock János utca
        line: mboqyAobhkc@nHaH`{@_w@
        junctions: 0 1 2
      - street: Nap utca
        line: "{|lqyAqcjkc@c@iB"
        junctions: 0 1
      - line: _~lqyA{fjkc@nMeX
        junctions: 0 1
      - street: Nap utca
        line: oolqyAa`kkc@DcU
        junctions: 0 1
      - street: Leonardo da Vinci utca
        line: iolqyAevkkc@`TJdNHrXJ`o@r@x@?dKThC?`q@tAzI~A
        junctions: 0 1 2 3 4 5 6 9
      - street: Tömő utca
        line: crfqyAcmkkc@aJmrA
        junctions: 0 1
      - street: Bókay János utca
        line: e}fqyAq`nkc@t\^lAkA~AaFfNzJ
        junctions: 0 3
  - route: lisa-simpson to headphones
    paths:
      - street: Salkaházi Sára rakpart
        line: kjfqyA}hhjc@fA_BzDkG
        junctions: 0 1 2
      - line: gbfqyAithjc@vAuB~@Kx@?r@i@p@UdIUlDiD~uAm~BbQcXnYge@`HwLj[qf@rDuG~JaMtIwKth@so@|AkBrBaMtWo[j@tB
        junctions: 0 2 6 8 10 11 12 14 15 16 18 19 20
      - street: Gizella sétány
        line: ey|pyA{rtjc@vCh@jBSdB_@lDuChHmIzDkDtDuChx@qm@jSwMjg@oXrk@oUp}@o]bs@cYp@U~j@wNzh@aNtf@wLlf@mHlWuB|w@uGzm@kCfDI
        junctions: 0 4 7 8 22
      - line: cripyAaz|jc@?uAG_CGuA
        junctions: 0 1 3
      - ground: steps
        line: sripyAmc}jc@hHK
        junctions: "0"
      - ground: bridge
        line: iiipyAyc}jc@GaK
      - ground: steps
        line: qiipyA{o}jc@aHT
        junctions: "1"
      - line: sripyAeo}jc@?mTbEtB
        junctions: 0 1 2
  - route: meerkat to headphones
    paths:
      - street: Bókay János utca
        line: mpcqyAsolkc@jBtA
        junctions: 0 1
      - street: Üllői út
        line: amcqyA}llkc@rNsl@
        junctions: 0 1
      - street: Thaly Kálmán utca
        line: m}bqyAqzmkc@zSvNtD`C`JtGfPvK|MjJp@^tKvH`Ah@|AjAxE~CdUxOhHtElPlLbL~HvTbO~YbQjB~@fKtGhHvExN`Jta@xYzPvLjJtG
        junctions: 0 2 4 5 6 7 9 10 11 12 15 19 20 23
      - street: Dandár utca
        line: afypyAqsfkc@~@tEd@jBjw@f~C`Rrs@bg@tmB
        junctions: 0 2 3 5
      - street: Soroksári út
        line: ioupyA}f|jc@rDuA
        junctions: 0 1
      - street: Dandár utca
        line: uiupyAsi|jc@vAtG
        junctions: 0 1
      - street: Dandár köz
        line: "}fupyA}`|jc@tAjHN`AL~@T~@"
        junctions: "0"
      - street: Lechner Ödön fasor
        line: sbupyAoq{jc@dDuA
      - street: Dandár köz
        line: m}tpyAet{jc@`A`E
        junctions: "1"
      - street: Lechner Ödön fasor
        line: k{tpyAcn{jc@pLmHpHiExNwK|FkEnMaJxEkD
        junctions: 0 3 5 6
      - street: Haller János kapu
        line: ewrpyAma}jc@xExT
        junctions: "0"
      - street: Somlay Artúr sétány
        line: kprpyAsk|jc@lD`RrBiAbn@o\rBuArNkIpCaBjSkLh^cTdm@e^`Au@xJkGvEuChOmIp[kOnARvA?vH_G
        junctions: 3 4 5 6 7 8 10 11 12 17
      - line: _njpyAc{`kc@pGlWnFxRjCnJ
        junctions: 0 1
  - route: wind-up-trabant to in-vino-veritas
    paths:
      - street: Árpád fejedelem útja
        line: _hbsyAueaic@_I`DaJtBgK~BeG?eFh@_ItA_D`AkBhB
        junctions: "0"
      - line: akdsyAqo`ic@aAjB_A~B
        junctions: "1"
      - street: Árpád fejedelem útja
        line: codsyAeh`ic@q@vEOjGj@hCiCtCMTc@tBoF~Aq@jA}A~A
        junctions: 3 4 5 8
      - line: uaesyAic_ic@w`@jC
        junctions: "1"
      - street: Árpád fejedelem útja
        line: mcfsyA}~~hc@GkC
        junctions: 0 1
      - line: ucfsyAic_ic@cQ?
        junctions: 0 1
      - street: Árpád fejedelem útja
        line: yufsyAic_ic@oHs@kI~@w`@t@cL^mBr@uAjB
        junctions: 0 2 3
      - line: u~hsyAg{~hc@}AjC
      - street: Árpád fejedelem útja
        line: saisyA{v~hc@sBtCaCtA
      - street: Elvis Presley tér
        line: iiisyAoo~hc@{B?oCuA
        junctions: "2"
      - line: uqisyAer~hc@GuC
        junctions: 0 1
      - street: Árpád fejedelem útja
        line: "}qisyA{v~hc@aC~A_UjD_A~@"
        junctions: 0 3
      - line: _njsyAol~hc@y@jA
        junctions: "0"
      - street: Árpád fejedelem útja
        line: yojsyAcj~hc@}MHmZIq]r@y@T}ATyBTuWR}o@uAeDI
        junctions: 3 5 7 9
      - line: cposyAyh~hc@wA_B[_@
        junctions: 0 1
      - street: Árpád fejedelem útja
        line: wsosyAyl~hc@ge@kB
        junctions: "1"
      - street: Zsigmond tér
        line: _zpsyAep~hc@_II{IjGmWbY{I`L
        junctions: 0 1 4
      - line: errsyA}`}hc@iC_G
        junctions: "0"
      - street: Zsigmond tér
        line: ovrsyA}h}hc@mF?oF_A
        junctions: "2"
      - street: Lajos utca
        line: messyA}j}hc@}HuAcLkA
        junctions: 0 1
      - line: o|ssyA_p}hc@gAj@
        junctions: "1"
      - street: Zsigmond tér
        line: w~ssyAsn}hc@OaA
        junctions: "0"
      - street: Lajos utca
        line: g_tsyAup}hc@sB_AuAu@q@?gF_Dge@aI{r@wLsa@kGqVuC}YuD
        junctions: 1 3 5 7 9
      - line: s}ysyA}c_ic@k@r@
        junctions: 0 1
      - street: Lajos utca
        line: __zsyAib_ic@sDs@
        junctions: 0 1
      - street: Kolosy tér
        line: sdzsyA}c_ic@cEk@
        junctions: 0 1
      - street: Szépvölgyi út
        line: wjzsyAie_ic@MiA
        junctions: "0"
      - street: Lajos utca
        line: ekzsyAsg_ic@c@UqEuAoWwHsBs@kBa@}T_Fet@mSmBk@_AU]IoA_@{\wK_F_BaHuBoA_@uFkB{BuAmKuCwCuAmFiAiHUmFHmD^oH`BgDtBy@^
        junctions: 1 2 3 4 7 8 9 11 15 17 18 25
      - street: Nagyszombat utca
        line: wabtyAaraic@sD~BwA~A
        junctions: "2"
      - line: cjbtyAakaic@_A_By@_B
        junctions: 0 1
      - street: Pacsirtamező utca
        line: "}mbtyAaqaic@{Bk@eBi@}H_BgA?y@?U?"
        junctions: 1 4 6
      - street: Nagyszombat utca
        line: ucctyAwvaic@MU
        junctions: "0"
      - street: Pacsirtamező utca
        line: cdctyAmwaic@aAu@gAUy@?U?kB?_Pi@eB_@oCu@cEUkGG
        junctions: 2 4 7
  - route: in-vino-veritas to russian-warship
    paths:
      - street: Pacsirtamező utca
        line: oudtyAw~aic@_MM_Pj@qEHoiAT
        junctions: 3 4
      - street: Tímár utca
        line: qehtyAy|aic@?aF?_H
        junctions: 0 1
      - street: Pacsirtamező utca
        line: qehtyA{lbic@uA?
        junctions: "1"
      - street: Tímár utca
        line: ghhtyA{lbic@j@}~AZ_AFuADuA
        junctions: 0 1 3
      - street: Fényes Adolf utca
        line: qehtyAeteic@i@_@
      - street: Tímár utca
        line: "{fhtyAeueic@rIsu@j@kB"
      - line: "{zgtyAeogic@UiB"
      - street: Lajos utca
        line: q{gtyAorgic@iAkBgCaD
        junctions: 1 2
      - street: Tímár utca
        line: cbhtyA}zgic@?_G
        junctions: 0 1
      - street: Lajos utca
        line: cbhtyA}bhic@aFmHeDuEgF_A_o@{_@oJuF_DkBkB_A
        junctions: 0 1 2 4 5 7
      - street: Perc utca
        line: oyjtyA_cjic@xBaM
        junctions: 0 1
      - street: Lajos utca
        line: uujtyAaqjic@uYwOcLkFe\oS}YwO~@aJMuE{BaDaJuBkL_C_AIaOuAqCUwJk@cE_E
        junctions: 0 1 2 3 4 6 8 9 11 12 13
      - street: Árpád-házi Szent Erzsébet tér
        ground: square
        line: "{xotyA_xmic@oCuCcEkE"
      - line: ocptyAacnic@{DaEiAuAeDuGq@_AoAuA
        junctions: 2 3 4
      - street: Serfőző utca
        line: "}tptyAeynic@Gh@"
      - ground: steps
        line: euptyA{wnic@M~@
      - street: Serfőző utca
        line: suptyA{unic@?T
      - line: suptyAeunic@q@U
        junctions: "1"
      - street: Serfőző utca
        line: ewptyA{unic@gAbK
        junctions: "0"
      - line: myptyAwinic@oAk@
        junctions: "1"
      - ground: steps
        line: "}{ptyAcknic@tAmT"
        junctions: "0"
      - line: gyptyAq`oic@y@U
        junctions: "1"
      - street: Árpád híd
        ground: bridge
        line: a{ptyAgaoic@b@_CnMk{@vOacAdZ_oBvi@uqDjBmPj@uA
        junctions: "0"
      - street: Schulek Frigyes sétány
        ground: bridge
        line: _pmtyAo||ic@`Au@fA_@
      - street: Árpád híd
        ground: bridge
        line: ukmtyAe_}ic@p@uC
        junctions: "1"
      - street: Schulek Frigyes sétány
        ground: bridge
        line: cjmtyA{c}ic@wC_F?kF
        junctions: 0 2
      - street: Árpád híd
        ground: bridge
        line: "{nmtyAgr}ic@tKut@lc@ezC`H{b@"
        junctions: "0"
      - street: Árpád híd
        line: utktyA_gejc@zIsj@b@iB
        junctions: "2"
      - street: Róbert Károly körút
        line: uhktyA}ufjc@lDwE]tD
        junctions: 0 1
      - street: Árpád híd
        line: edktyA_wfjc@y@jB
        junctions: "1"
      - street: Róbert Károly körút
        line: _fktyAssfjc@Fj@
        junctions: "0"
      - ground: steps
        line: wektyAgrfjc@lDhD
      - street: Árpád híd
        line: i`ktyA}lfjc@Ut@
      - ground: steps
        line: _aktyAgkfjc@jB~A
      - street: Moszkva sétány
        line: s}jtyAghfjc@fF`F
        junctions: "1"
      - line: kvjtyAeafjc@MTL~AfD_BlD`GJuA
        junctions: 0 1 2 3 4
  - route: diver to lisa-simpson
    paths:
      - street: Dohány utca
        line: q``ryAsqzjc@vAhChOnYxQz\h]taAlNrk@h@hChHd^tUbiA~XlqA
        junctions: 0 2 3 4 5 7 8 9
      - street: Síp utca
        line: sq{qyAqeojc@vAi@pJaF
        junctions: "0"
      - street: Rákóczi út
        line: ic{qyA}mojc@h@`DvAjJ
        junctions: 1 2
      - street: Síp utca
        line: g_{qyAo}njc@xE_CjGuC
        junctions: 0 1
      - street: Rákóczi út
        line: apzqyAefojc@jB`Lb@~B
        junctions: "2"
      - street: Puskin utca
        line: qkzqyAcunjc@nRaHrNkE`Y_IxEuAbLkDhOkDf`AcU
        junctions: 0 5 7
      - street: Pollack Mihály tér
        ground: square
        line: "{huqyAcrpjc@tFuAvCkCdN_Dx@t@hq@cPRu@fIiBnCh@xQuD"
        junctions: 0 1 8 9
      - street: Múzeum utca
        line: "}vqqyA_wqjc@nFveArBd]rBxa@"
        junctions: 0 1 2 3
      - street: Baross utca
        line: ehqqyAgomjc@R`C
        junctions: 0 1
      - street: Kálvin tér
        ground: square
        line: qgqqyAekmjc@jEk@fF_BrI~@
        junctions: 0 1 2 3
      - street: Baross utca
        line: iopqyAqmmjc@j@_B
        junctions: 0 1
      - street: Kálvin tér
        ground: square
        line: "}mpqyAqpmjc@xGtDhAj@vEjEF~@F~@b@tAzP`QhCjA~OxRfAtBdBhB"
        junctions: 0 1 2 3 6 7 8 10
      - street: Kálvin tér
        line: ymnqyAemkjc@jLbUtAtA`AjD
        junctions: "3"
      - street: Lónyay utca
        line: u{mqyA_ojjc@tAuA\UxQmQ
        junctions: 0 3
      - street: Gönczy Pál utca
        line: gemqyAydkjc@ljAtx@
        junctions: 0 1
      - street: Csarnok tér
        line: yyjqyAckijc@dSwMlFtE`H`GbJt@rBTfMhAtFj@lGr@bL`B
        junctions: 0 1 2 3 4 5 6 8 9
      - street: Közraktár utca
        line: "{zgqyAk`ijc@xGwE"
        junctions: 0 1
      - street: Csarnok tér
        line: argqyAcgijc@MtB
        junctions: 0 1
      - street: Közraktár utca
        line: orgqyAmcijc@pL_H
        junctions: 0 1
  - route: queen-elizabeth to dead-squirrel
    paths:
      - street: Margit utca
        line: on`syA_}yhc@LkB
        junctions: 0 1
      - street: Margit körút
        line: an`syAk`zhc@\_CRuAFu@LuA
        junctions: 0 4
      - street: Margit körút
        line: iu`syA_r}hc@q@gn@La@
        junctions: "0"
      - street: Lipthay utca
        line: mv`syAib_ic@b@?
      - street: Margit körút
        line: iu`syAib_ic@`A_FTuB
        junctions: 1 2
      - street: Lipthay utca
        line: qr`syA_m_ic@e@_AEkA
        junctions: "0"
      - street: Margit híd
        line: "}s`syAkq_ic@?aI"
      - street: Margit híd
        ground: bridge
        line: "}s`syAm{_ic@?kJ"
        junctions: "1"
  - route: skala-kope to stalins-boots
    paths:
      - street: Szondi utca
        line: invryAccmjc@gAaCkX}n@eBaEsB_Fy_@u{@_\_u@e\}s@
        junctions: 0 3 5 6 7
      - street: Szív utca
        line: wkzryAyktjc@~b@_p@hJkNrNoTvg@st@j_@uy@j@iAfDaH~@aD
        junctions: 0 3 4 5 6 7 8
      - street: Andrássy út
        line: a{uryAmb{jc@aP_XaBoCsB_G
        junctions: 0 2 3
      - street: Kodály körönd
        line: yrvryA}g|jc@x@kAtAuFr@kGLwIk@wIuAaHcCuF
        junctions: 0 1 7
      - street: Felsőerdősor utca
        line: mtvryAs`~jc@j@i@jLcO
        junctions: 0 2
      - street: Benczúr utca
        line: uevryAar~jc@_lAshD}q@unBg^acAmSgj@yd@owAqEwMy@_C
        junctions: 0 1 2 3 4 5 7
      - street: Dózsa György út
        line: og}ryA}enkc@lDkE
        junctions: 0 1
  - route: theodor-herzl to meerkat
    paths:
      - street: Magyar utca
        line: yhvqyAyoijc@j_@cPtPuGd\aL~JkDfRaCnPs@pLu@lIHtF`Fb@Tx@r@
        junctions: 0 2 3 7 10 11
      - street: Kecskeméti utca
        line: efqqyAwyjjc@lDkNvCcL`A_Ep@aDb@_BbEwH
        junctions: 0 1 5 6
      - street: Kálvin tér
        line: cqpqyAanljc@rB_ElD_BfBQZCpEhA
        junctions: 0 1 5
      - street: Kálvin tér
        ground: square
        line: k}oqyAmuljc@|A_F
        junctions: 0 1
      - street: Kálvin tér
        ground: square
        line: a|oqyAccmjc@fFmP~CmI
        junctions: 0 1
      - street: Üllői út
        line: yooqyA__njc@xJmXb]w~@
      - street: Szabó Ervin tér
        line: "{enqyAexpjc@_DiD"
        junctions: "1"
      - street: Üllői út
        line: "{jnqyAo}pjc@tFyNx@_CtIyTtFkNpu@ikBxEwLhCwG"
        junctions: 0 4 5 7
  - route: buda-dog-market to ushanka-returns
    paths:
      - street: Kapás utca
        line: krsryAq`thc@yB_Ay@_@sLaE}CkAiMkFqVkOg^eWsDuAcJSoA?gAH_AH}dBbT
        junctions: 0 1 6 10 11 13
      - ground: bridge
        line: mg~ryA}`qic@TH
        junctions: "0"
      - line: wf~ryAs`qic@j@~@
      - ground: steps
        line: ke~ryAs~pic@rBuF
      - street: Szent István körút
        line: wa~ryAifqic@j@kC
        junctions: "1"
      - street: Jászai Mari tér
        line: k`~ryAujqic@`H`F
        junctions: 0 1
      - street: Szent István körút
        line: iw}ryAscqic@]~A
        junctions: "0"
      - line: gx}ryAs`qic@UtB?~A\jB
        junctions: "2"
      - ground: bridge
        line: _x}ryAqvpic@~@jG
      - line: _v}ryAenpic@d@tC
        junctions: "1"
      - street: Jászai Mari tér
        line: yt}ryAoipic@nCjBbEtB
        junctions: "0"
      - ground: steps
        line: ej}ryAmbpic@vC~AjBj@
        junctions: "2"
      - street: Jászai Mari tér
        line: ab}ryAa~oic@q@`Kc@jFU~B
        junctions: 0 1 3
      - street: Széchenyi rakpart
        line: me}ryAsfoic@dw@vL~@Jxp@tJ
        junctions: 0 2 3
  - route: skala-kope to vilmos-zsigmondy
    paths:
      - street: Szondi utca
        line: wkzryAyktjc@aAuBqVqf@i[us@qd@kcA_h@wkAgAkCwAaDst@{dBk|@ksBew@soB{DmJ
        junctions: 0 2 3 4 6 8 9 10 11
      - street: Gundel Károly út
        line: ifdsyAs|fkc@eB_FyBkFwTgi@{DaKwCaKgFeYgFe[aAkF}AaJ_D_ANkFZkG
        junctions: 0 1 2 8 9 10 11 12
      - street: Állatkerti körút
        line: ydfsyA}glkc@_Fu@wC_@gFiA}FaBeD_A
        junctions: 0 5
      - line: "}dgsyA_rlkc@nAaKZuD"
        junctions: 0 1
      - street: Állatkerti körút
        line: qagsyAwcmkc@oCuB
      - line: afgsyAmgmkc@iCuCy@uBc@uCTkCp@uC
      - street: Vázsonyi Vilmos sétány
        line: akgsyAq}mkc@zBkEfMmLf`@kJ
        junctions: 1 3
      - line: uwesyAw|nkc@uKcTqEcS[iAaAaJ}A{XuAy]EcCOsKDyOSaKe@kES_CiAkIgAkEoAkDuAuDk@kEsBkE~C?j@K
        junctions: 0 2 3 6 10 11 12 18
  - route: money-blower to stalins-boots
    paths:
      - street: Andrássy út
        line: acqryAa~sjc@ac@_v@kImNa`@go@_a@iq@oe@kz@
        junctions: 0 1 2 3 4 5
  - route: lunar-rover to urinal
    paths:
      - street: Weiner Leó utca
        line: u_qryAauajc@y|@cxAkb@_r@
        junctions: 0 1 2
      - street: Szondi utca
        line: yfsryAabgjc@}R{c@yB_EuDwIcSed@mUgh@oAaD_\}v@
        junctions: 0 2 3 4 5 7
      - street: Dózsa György út
        line: m`dsyAeqfkc@bCkCZ_@
        junctions: 0 2
      - street: Szondi utca
        line: m{csyAqvfkc@cEkJ
        junctions: 0 1
      - street: Gundel Károly út
        line: qadsyA}agkc@}AkE
        junctions: 0 1
      - street: Dózsa György út
        line: oddsyAihgkc@~EaDdZe]|A_C`AkDlIwJ
        junctions: 0 5
      - street: Lendvay utca
        line: "{rbsyAu`ikc@iAkH"
        junctions: "0"
      - street: Hősök tere
        line: eubsyAajikc@sBaP
      - line: yxbsyAc{ikc@q@aH
      - street: Hősök tere
        line: kzbsyAedjkc@q@wI{BkG
      - line: y_csyAiwjkc@dGwH
        junctions: "1"
      - street: Hősök tere
        line: swbsyAaakkc@iCuGsBkD
        junctions: 0 1
      - street: Állatkerti körút
        line: q_csyAcokkc@{B_BiC_@
        junctions: "2"
      - street: Hősök tere
        line: wgcsyAcskkc@?wH?uC}AkCyB_E
        junctions: 0 1 3 4
      - street: Állatkerti körút
        line: oncsyA}klkc@bBkEnAwG
        junctions: 0 2
      - street: Hősök tere
        line: "{hcsyAa{lkc@`AkKx@kE|AuErBaFb@uCF_CfCHEkE"
        junctions: 0 6 7 8
  - route: dead-squirrel to russian-warship
    paths:
      - street: Jászai Mari tér
        line: e{}ryAogric@sBt@
        junctions: 0 1
      - line: y~}ryAyeric@gAu@
        junctions: "0"
      - street: Jászai Mari tér
        line: aa~ryAogric@wAu@
        junctions: "1"
      - line: yc~ryAeiric@y@_@
        junctions: "0"
      - street: Jászai Mari tér
        line: se~ryAejric@y@i@cGkE
        junctions: 1 2
      - street: Szent István körút
        line: qo~ryA{qric@kBtC}A~B
        junctions: 0 1 2
      - line: "{u~ryAeiric@eB~@"
        junctions: "0"
      - street: Szent István körút
        line: ay~ryAegric@gA`GiAjF
        junctions: "1"
      - line: s}~ryAwwqic@}A`GmDjMcB`H
        junctions: 1 2
      - ground: steps
        line: ci_syAgxpic@y@tB
      - street: Carl Lutz rakpart
        line: "}j_syAqtpic@s@t@[jBy@~Dy@`FU~A"
        junctions: 2 3 4 5
      - street: Jászai Mari tér
        line: wq_syAm_pic@]S
        junctions: 0 1
      - street: Újpesti rakpart
        line: ur_syAa`pic@wpAsj@uMkGkZwO{k@e\k@_@w[cSob@cYm\oUk]yVePwLg^cW}AiAoMwI{\cUeSaM{UmOgAu@qp@{`@wl@y[a[mPyGuD
        junctions: 0 1 4 5 7 9 11 12 17 18 19 20
      - street: Carl Lutz rakpart
        line: ajqsyAs~{ic@sNkHgRwJaFaCgMuGe\wPwYyNqSwOuF_C}e@yRq[aPsDaGmBIkB_@
        junctions: 1 2 3 4 5 6 7 8 9 11 12 13
      - street: Moszkva sétány
        line: kfxsyAae`jc@eBaB
        junctions: 0 1
      - street: Carl Lutz rakpart
        line: qixsyAch`jc@cLcS
        junctions: "0"
      - street: Népfürdő utca
        line: uvxsyAg|`jc@iEuIsBjCoHcK}FkEoYkI}TuGcC_AgAaBaCuGgFwGqL_FsBk@gKuE}RkHos@oX
        junctions: 1 2 5 6 7 11 12 13 14 15
      - street: Viza utca
        line: az~syAqpdjc@b@kD?_@
        junctions: 0 1 2
      - street: Népfürdő utca
        line: "}x~syA}vdjc@}FkB{FuB"
        junctions: "0"
      - street: Viza utca
        line: wh_tyA_~djc@D_A
        junctions: "1"
      - street: Népfürdő utca
        line: qh_tyA_`ejc@ey@cZsqAqg@ej@cSyJwH
        junctions: 0 1
      - line: kletyAqahjc@r@kH
        junctions: "1"
      - street: Népfürdő utca
        line: wjetyA}jhjc@_DkA_DiAaH_CcBk@sG_CiVaJ
        junctions: 0 1 2 3 6
      - line: "{`gtyAadijc@gA`K"
        junctions: "0"
      - street: Népfürdő utca
        line: ccgtyA_xhjc@jBt@
      - line: w_gtyAivhjc@_AjEwA~Hx@tBdBvFiCjIiCjHuA`EmBjDgCtCqChAwCTcd@I_KKqJs@cB`Os@u@y@i@y@?_A?k@HsDtBm@vH
        junctions: 1 3 14 15 21
  - route: mekk-elek to pasaret-florists
    paths:
      - line: marryAqtehc@zI`Pj@jEyLxPsBtCwHjLcE`AaA^[Rc@Tc@TuDhBiC`@
        junctions: 0 1 2 3 4 5 6 10 11 12
      - street: Széll Kálmán tér
        line: uesryAyochc@aCRwCT
        junctions: 0 2
      - street: Dékán utca
        line: onsryAonchc@qCT
        junctions: 0 1
      - street: Margit körút
        line: assryAymchc@mAjDO~C
        junctions: 0 1 2
      - street: Széll Kálmán tér
        line: _vsryAmcchc@?~Bi@dXeBfp@y@d`@MjEGtCM`@Uh@kLbTsD`Hs@T
        junctions: 0 2 4 5 8 11
      - street: Szilágyi Erzsébet fasor
        line: wrtryAog~gc@kBhCaFvF
        junctions: 0 1 2
      - street: Retek utca
        line: e}tryAm{}gc@q@jG
        junctions: "0"
      - street: Szilágyi Erzsébet fasor
        line: w~tryAas}gc@yG`dAU~CkBnWsBbXsGjx@UhCUtCsDfc@k@tHwAlRq@lHoAjN_DdZuHhs@uKjaA{BbS}Hfp@oAvLsBbTuDpa@_A`G
        junctions: 1 2 3 6 7 8 17 18 19
      - street: Pasaréti út
        line: a~wryAavkgc@eBtEoA~BsG`K{DvF_FjJsIlReNz[s@hA
        junctions: "2"
      - line: utyryAqyhgc@gAT
      - street: Trombitás út
        line: "}vyryA{xhgc@q@KaAs@"
      - street: Pasaréti út
        line: qzyryA{zhgc@c@~@q@hBy@`CsGbQy@tBeBhEsa@lfAoA~BwHbLyLlRkBtCaAtAwC~BoATgA^sGjDi@TiJtCeB^sBhAaCTkGu@gc@_EwA?gC~@iCtBuPxTkGtHcLvOsBjDeDjFsSfc@oMlXqLbTs@jA}A~B
        junctions: 1 2 4 5 6 8 9 10 11 12 17 22 23 29 30 35 36
      - street: Nagyajtai utca
        line: subsyAky~fc@x@tAp@~@
        junctions: 0 1 2
      - street: Pasaréti út
        line: grbsyAut~fc@_Tz^iCjDmIjHeU`N
        junctions: 0 2 4
      - street: Gábor Áron utca
        line: eldsyA_w|fc@{BjAyBUy@iA
        junctions: 0 1 2 3
      - street: Pasaréti út
        line: uudsyAsw|fc@wA~@w[xUaJ`LwObSqOn[a[zl@{BjEwHbL}H`MyE`G}MvOwJ`I_FtEoK`L}AjBck@~x@gAjBoc@rs@yGjKcXz^
        junctions: 0 1 6 7 14 15 16 17 19 20
      - line: "}ansyAmypfc@x@jB~@hB"
        junctions: 0 1 2
      - street: Pasaréti út
        line: c~msyAwrpfc@sD`FuF`HeGtH_e@tt@m\rs@}MnXaCtGu\j{@_KbWmDvIaC~Gj@lH
        junctions: 0 6 7 8 11
      - street: Pasaréti tér
        line: "{{rsyAwzgfc@vC~H"
        junctions: "1"
      - street: Kelemen László utca
        line: cwrsyAwpgfc@Z`AdB~Eb@tAdDjEvAjB
        junctions: 0 1 3
  - route: queen-elizabeth to pasaret-florists
    paths:
      - street: Káplár utca
        line: mayryAuqbhc@l_@|e@zD~EdZd_@x@~@x@jAp@t@r_@de@bEvF|A~AtAjAx@r@bEtA|F^
        junctions: 0 1 2 4 13
      - street: Retek utca
        line: o~tryA{d~gc@h@lH
        junctions: 0 1
  - route: russian-warship to dr-bubo
    paths:
      - street: Róbert Károly körút
        line: kvjtyAeafjc@bCmN?aJfCcUzNkdA
        junctions: 0 1 4
      - street: Népfürdő utca
        line: c~ityAewijc@r\`JbEhA
        junctions: 0 2
      - street: Dunavirág utca
        line: kzhtyAyiijc@fAuIzI_t@pLu_AvAmKfAuHdDcWj@wEfAaJfDcWfAkI
        junctions: 0 1 2 3 4 5 6 7 8 9 10
      - street: Esztergomi út
        line: kjgtyAwlpjc@p@u@\_ATkAb@_BjBuBrB_@rBh@x@?`C~@zDjAN_DtAgb@
        junctions: 0 8 10 11 12
      - street: Róbert Károly körút
        line: olftyAa}qjc@rUeb@|MmQrIwL
        junctions: 0 2
      - line: i|dtyAm`tjc@TkC
      - street: Róbert Károly körút
        line: s{dtyAydtjc@vOcUfD_Fx@k@jNwIzIkG
        junctions: 2 3 4
      - line: qictyAmvujc@L_A
        junctions: "1"
      - street: Róbert Károly körút
        line: cictyAmxujc@zD~@zNjDxGtB~C~@
        junctions: 0 1 2 3 4
      - street: Árbóc utca
        line: qebtyAkkujc@h@kEx@kFb@_DvAaG
        junctions: 0 1 4
      - street: Déryné köz
        line: q~atyAefvjc@j@kEfRq~A
        junctions: 0 1 2
      - street: Angyalföldi út
        line: "}iatyAclyjc@vE`C"
        junctions: 0 1
      - street: Déryné köz
        line: ecatyAahyjc@pCuE~Q{[pSy^
        junctions: 0 2 3
      - street: Kassák Lajos utca
        line: aw_tyAmk{jc@_HmM?aDpGaLlDkG
        junctions: 0 3 4
      - street: Pap Károly utca
        line: ar_tyAkt|jc@eBkC
        junctions: 0 1
      - street: Kassák Lajos utca
        line: gu_tyAwx|jc@rXeh@
        junctions: 0 1
      - street: Róbert Károly körút
        line: s{~syA}a~jc@h@aEne@u|@hCkEx@uDzPq`@p|@qbBdX{e@|`@it@lKmRtWgf@jLcTlDuFnHwMxNyWvAkDvCkGj@_AfAkB|A_C|FwK`HmMz\sn@vQy\`A_Bpi@w`AhEaIzB_DzBuBzDkB
        junctions: 0 2 3 7 8 9 11 12 14 16 19 21 23 24
      - line: sarsyAwlrkc@jBi@
      - street: Vágány utca
        line: g~qsyAanrkc@xE_@bE~A
        junctions: "2"
      - street: Róbert Károly körút
        line: iqqsyAalrkc@Rk@Ns@
        junctions: 0 2
      - street: Vágány utca
        line: epqsyAaorkc@c@U
        junctions: 0 1
      - street: Róbert Károly körút
        line: iqqsyAworkc@fAuD
        junctions: 0 1
      - street: Vágány utca
        line: aoqsyAmurkc@k@u@[k@
        junctions: "0"
      - line: iqqsyAoxrkc@O_AE_A?iA
      - street: Róbert Károly körút
        line: _rqsyAy~rkc@LkA
      - line: qqqsyAeaskc@LuA
      - street: Róbert Károly körút
        line: cqqsyA{cskc@j@kBdD_H
        junctions: "2"
      - ground: bridge
        line: qjqsyAgpskc@|FcL
        junctions: "0"
      - street: Róbert Károly körút
        ground: bridge
        line: sbqsyAk}skc@bGwN~Toc@
      - street: Hungária körút
        ground: bridge
        line: odpsyAsqukc@~g@w`AtHwNjEaIvQcZbV{b@xd@u{@
        junctions: "3"
      - ground: bridge
        line: w{ksyA{h|kc@rImOzBaChCuBrDiB
      - street: Hungária körút
        line: icksyAkd}kc@fDkA
      - line: a~jsyAwf}kc@jG_@`EHjEj@lDhAxBjAfD~BdD`D`A~AfCjE
      - street: Kacsóh Pongrác út
        line: goisyA}n|kc@pCvI~EvNb@~D
        junctions: "3"
      - street: Állatkerti körút
        line: qbisyAmn{kc@nAiBj@_Ap@aA
        junctions: 0 1 3
      - street: Kacsóh Pongrác út
        line: c}hsyAyu{kc@FiB
        junctions: "0"
      - street: Állatkerti körút
        line: "{|hsyAcy{kc@jBuC"
        junctions: "1"
      - street: Hermina út
        line: oyhsyAy}{kc@lDkE
        junctions: 0 1
      - street: Kacsóh Pongrác út
        line: athsyAed|kc@nAjE
        junctions: 0 1
  - route: russian-warship to stalins-boots
    paths:
      - street: Népfürdő utca
        line: wjetyA}jhjc@pr@bW`A^rGtBdDjA
        junctions: 0 2 3 4
      - line: igctyAwkgjc@hCcS
        junctions: 0 1
      - street: Népfürdő utca
        line: _cctyA{_hjc@hCh@
        junctions: 0 1
      - line: u~btyAq~gjc@b@i@tMaFzI_D
        junctions: 0 2 3
      - street: Vizafogó sétány
        line: _dbtyA}khjc@dIkB
        junctions: 0 1
      - line: yyatyAiohjc@Z_B
        junctions: 0 1
      - street: Vizafogó sétány
        line: "}xatyAirhjc@rBHr@j@`HjCtA^bSjHjQjG"
        junctions: 0 1 5 6
      - line: ma`tyAoygjc@nAwJ
        junctions: 0 1
      - street: Vizafogó sétány
        line: "}~_tyAgehjc@rItC`Ct@jG^za@`K"
        junctions: 0 4
      - street: Tom Lantos sétány
        line: _e~syAyqgjc@vH`CtR~FtWvIrDtAxE~AfFtBfAj@jNtDp]`N
        junctions: 0 1 2 3 4 5 6 7 8 9
      - street: Révész utca
        line: _kzsyAo{ejc@|AaMhHgf@dBkL|AmJtAkJrBaNpCyRZuB|F{`@j@_Dp@wF`AkGpLsw@x@aFb@uCfM_~@zDoX|AaL
        junctions: 0 4 5 6 7 8 10 12 14 16 17 18
      - street: Váci út
        line: kxwsyAo|pjc@jE~@vl@bS
        junctions: 0 2
      - street: Pulszky utca
        line: gdvsyAkfpjc@jBmN
        junctions: 0 1
      - street: Huba utca
        line: "{`vsyAyupjc@dBmN"
        junctions: 0 1
      - street: Váci út
        line: u}usyAgeqjc@bZ`K
        junctions: 0 1
      - line: qbusyAeypjc@nFkDrNkJLI
        junctions: 0 1 2 3
      - street: Dózsa György út
        line: _ktsyAgjqjc@bGaE~OaMnA_AbVyR|CuD
        junctions: 0 1 2 3 4 5
      - street: Angyalföldi út
        line: isrsyA{yrjc@~ChA
        junctions: 0 1
      - street: Dózsa György út
        line: inrsyAqwrjc@`s@ovAhOyZnYsm@|Te`@vOcXzNcYhJoS
        junctions: 0 1 3 4 7
      - street: Lehel utca
        line: qmmsyAmb{jc@rBvD
        junctions: "0"
      - street: Dózsa György út
        line: "}imsyAu|zjc@rBkDx@uAp@_A\\k@b@u@|AiDxQo[jNcUxi@w_Ax@u@bB_CvAkB"
        junctions: 1 5 6 9 11
      - line: gijsyAqk_kc@LuA
        junctions: "1"
      - street: Dózsa György út
        line: yhjsyAgn_kc@bVmY`TeWrD_EtDaEh@i@fDuD|AaBtAuBlDkE
        junctions: 0 3 4 7
      - ground: passage
        line: u_hsyAaabkc@fWo[
      - street: Dózsa György út
        line: mggsyAq}bkc@bGuFhAiA
      - line: _}fsyAqgckc@fAK
      - street: Podmaniczky utca
        line: wzfsyA}gckc@b@T
      - street: Dózsa György út
        line: syfsyAggckc@hCaDvCkEZ_@
        junctions: 1 2
      - line: uofsyAusckc@N_C
      - street: Dózsa György út
        line: eofsyAuwckc@ZuA|MwOpEaFj@u@nAuA`TmWpJwKZUvHuIxEkFlAuA
        junctions: 3 4 5 7 9 11
      - street: Dózsa György út
        line: m{csyAqvfkc@zNmPzDuFbEkEzKcMhTcWvEkF`WoZbBUtDiEbEkF`CwC`C_DtDuEx@k@|A_BrNmQbScVbEwEpJuLtYe^lDkE
        junctions: 0 5 6 7 9 10 11 12 14 16 17 18 19 21
  - route: diver to footprint
    paths:
      - street: Erzsébet körút
        line: emaryAuv|jc@EaF?_B~@r@dG_D`MkBlMwMp[uF|FI~C?vCK
        junctions: 0 2 3 5 6 7 9
      - street: József körút
        line: mx~qyAs~}jc@p@?xE?
        junctions: 1 2
      - street: Blaha Lujza tér
        ground: square
        line: ap~qyAs~}jc@nHI`FKxGiA|HkClD~@zB`DM~E
        junctions: 0 1 4 6 7
      - street: Blaha Lujza tér
        line: "{c}qyA}w}jc@GjDy@pe@"
        junctions: 0 2
      - street: Somogyi Béla utca
        line: "}e}qyA_l|jc@zSU`HIlRUty@_BdP_@~x@_B"
        junctions: 0 2 3 6
      - street: Gutenberg tér
        line: unwqyAut|jc@hCKlBIhVkAdB?
        junctions: 0 1 2 3 4
      - street: Rökk Szilárd utca
        line: mlvqyAww|jc@bBSv`AmJnnAkN
        junctions: 0 2 3
      - street: József körút
        line: axqqyAes}jc@|^aDrIu@hOuBjEJzD?
        junctions: 0 1 3 4
      - street: Baross utca
        line: "}poqyAg}}jc@GaE"
        junctions: "1"
      - street: József körút
        line: eqoqyAic~jc@zw@`Hhj@tDhETvCTbE^bVhBhVtB|R`DpJtA?~CfDtE|C?dGjBnCtA
        junctions: 0 1 4 5 6 9 10 11 12 13
      - street: Ferenc körút
        line: _whqyAuq|jc@nAjB
        junctions: "1"
      - street: József körút
        line: othqyAin|jc@`AhC
        junctions: 0 1
      - line: mrhqyA_j|jc@Zt@
        junctions: "0"
      - street: Üllői út
        line: qqhqyAih|jc@~C_BlDkBbE_B
        junctions: 1 2 3
      - street: Ferenc körút
        line: _ahqyAuq|jc@rp@vQnzAff@r@T|Ah@xLjGbi@xOrBh@
        junctions: 0 1 4 5 7
      - line: wsaqyAe{yjc@Mh@
        junctions: "0"
      - street: Ferenc körút
        line: etaqyA{yyjc@xL`FrGjDp`@nW
      - street: Boráros tér
        line: e|_qyA}txjc@~@~DElQZ`DrGbUlDjK
        junctions: 3 4 5
      - street: Lónyay utca
        line: mk_qyA}tvjc@x@_A`AkA
        junctions: 0 1
      - street: Boráros tér
        line: qg_qyAiyvjc@tM`B`At@
        junctions: "2"
      - line: yv~pyAqtvjc@TU
        junctions: "0"
      - ground: passage
        line: cv~pyAguvjc@jIwGnKuI
        junctions: "1"
      - street: Boráros téri aluljáró
        ground: passage
        line: g_~pyAuhwjc@Z_@
        junctions: "1"
      - ground: steps
        line: k~}pyAuiwjc@hA~GjB`GlD`J
        junctions: "0"
      - ground: bridge
        line: gs}pyAqmvjc@c@^
      - street: Petőfi híd
        ground: bridge
        line: kt}pyAqlvjc@lKn]fKd^|c@xlAjSfi@jdAxmCjLdZ
        junctions: "2"
      - street: Irinyi József utca
        ground: bridge
        line: soxpyAylkjc@jG`K
        junctions: "1"
      - ground: bridge
        line: ggxpyAw`kjc@x@kA
        junctions: "0"
      - line: mexpyAcckjc@F_A
      - ground: steps
        line: eexpyAcekjc@kEaM
        junctions: "1"
      - street: Goldmann György tér
        line: qkxpyAeskjc@`MwK~EuE`HaE~CuC
        junctions: 0 1 3 4
      - street: Pázmány Péter sétány
        line: mhwpyAkqljc@`CaC
        junctions: 0 1
      - street: Goldmann György tér
        line: kdwpyAmuljc@oAuD
        junctions: 0 1
      - street: Pázmány Péter sétány
        line: "{fwpyAc{ljc@fF_C|c@o[vTaNlGwG"
        junctions: 0 1 4
  - route: pasaret-florists to in-vino-veritas
    paths:
      - street: Pasaréti tér
        line: "}qrsyA_egfc@q@~@s@t@c@t@"
        junctions: 0 1 2 3
      - street: Kelemen László utca
        line: gvrsyAs_gfc@c@I
        junctions: "0"
      - street: Pasaréti tér
        line: kwrsyA}_gfc@uA~A
      - street: Kelemen László utca
        line: azrsyA}|ffc@mB~@
      - street: Pasaréti tér
        line: o}rsyA}zffc@sB^}ASeBa@uAs@aAu@
      - street: Pasaréti út
        line: _lssyA}~ffc@c@^
        junctions: "1"
      - street: Pasaréti tér
        line: cmssyA}}ffc@_Au@aAu@
        junctions: 0 1 2
      - street: Pasaréti út
        line: eqssyAiagfc@rBuI?kA
        junctions: "0"
      - street: Csévi utca
        line: qmssyAkngfc@c@u@oA_@aCu@iCS_DUsDu@gDuBqEuDqGaGyEuBmD_@cGh@sG`B{Bt@eDrA_A`@
        junctions: 2 4 14 16
      - street: Kapy utca
        line: s`vsyAcbhfc@iCuBqEwD}MwRiHkI}HwE}M_DeNkA}HiCae@cSmDkBkLwIePkKcGuDcCuB{DkGaCwDy@iC_DmKsDmOoAkLc@kCc@_A
        junctions: 0 1 16
      - line: eg|syAewmfc@k@u@y@U
      - street: Kapy utca
        line: kj|syAqymfc@?IU_B
        junctions: "2"
      - street: Csalán út
        line: ak|syA{|mfc@vAk@hC_A
        junctions: 0 2
      - street: Kapy utca
        line: _d|syAg`nfc@_ByUi@wRDcR~Cgl@x@oUUmU?_AE_@]wHiCqi@[wFoAe^iCod@eD{ZoFoa@aCmMsBkFuDmQc@kBMi@Ui@Uk@Si@]_@k@k@i@i@
        junctions: 0 6 8 15 16 21 26
      - street: Törökvész út
        line: kp}syA{nzfc@O?i@K
        junctions: 0 1
      - street: Kapy utca
        line: er}syAgozfc@]_@[i@
      - street: Verecke lépcső
        line: _t}syAqqzfc@Ok@Mi@?kA
        junctions: "3"
      - street: Törökvész út
        line: "}t}syAsvzfc@F_@"
        junctions: 0 1
      - street: Verecke lépcső
        line: ut}syAswzfc@M_AUu@]iAk@uAx@kDc@aDi@uB
        junctions: 0 4 6
      - street: Csatárka út
        line: wx}syAmn{fc@sBkLoe@{tCc@uE]kDkBcpA]eYSiA
        junctions: 1 3
      - line: "{i_tyAkkdgc@k@kA"
      - street: Csatárka út
        line: gk_tyAwmdgc@?iA
        junctions: "1"
      - street: Zöldlomb utca
        line: gk_tyAapdgc@DkB
        junctions: "0"
      - line: ak_tyAmsdgc@x@_A
      - street: Zöldlomb utca
        line: gi_tyAmudgc@T_ATuAr@aHk@kD
        junctions: 2 3 4
      - street: Csatárka út
        line: sg_tyAqhegc@MaMs@{]c@mQiCk|@oTgdDiCabA?uAaEesAyCioBuF_`AcLccCeDgo@
        junctions: 0 1 2 3 4 8 9 10 11 12
      - street: Virág Benedek utca
        line: ymatyAej~gc@`AeYLyWgAoY_Dsy@MuB?wJZaKx@wJhCmUZwChOyuApJ{f@
        junctions: 0 2 4 9 10 12
      - street: Szépvölgyi út
        line: go`tyAmshhc@lKq^aCsAx@wG`JyYnKyVxBkF\u@jNoa@j@kCzDcS~EkI`HySpEmRpJo`@zUsq@rDcLlBuFpX}r@dDcP\kB
        junctions: 0 1 2 5 6 9 12 13 14 15 17 18 20
      - line: ip{syAaythc@iCu@
        junctions: 0 1
      - street: Szépvölgyi út
        line: st{syAwzthc@rBaLT_EjBmMnAuElDoVfAuGZaC
        junctions: 0 5 6
      - street: Montevideo utca
        line: "{a{syAegwhc@mA_A"
      - street: Szépvölgyi út
        line: id{syAeiwhc@dIit@jBuCtAyZ
        junctions: "3"
      - street: Seregély utca
        line: atzsyA__zhc@lBT
        junctions: 0 1
      - street: Szépvölgyi út
        line: spzsyAi~yhc@j@mO~@qg@LwGr@yYb@aM?kA
        junctions: 0 1 2 6
      - street: Bécsi út
        line: ajzsyAik}hc@iCI
        junctions: "0"
      - street: Szépvölgyi út
        line: knzsyAsk}hc@LaE?_AF_@?_@D_A
        junctions: 1 3 5
      - line: omzsyAuw}hc@TUNU
        junctions: "0"
      - street: Szépvölgyi út
        line: ilzsyAay}hc@D_Br@yW?aEGkH?_@
        junctions: 1 3 5
  - route: Liberty Square to kermit
    paths:
      - line: swkryAw_wic@?tAc@jA
      - street: Szabadság tér
        ground: square
        line: wxkryAuzvic@k@h@wAT
        junctions: "2"
      - line: "{|kryAuxvic@\\jG"
        junctions: 0 1
  - route: Academy of Sciences to pinocchio
    paths:
      - street: Széchenyi István tér
        line: yjfryAsfoic@TI
        junctions: "1"
  - route: Széll Kálmán Square to mekk-elek
    paths:
      - street: Vérmező út
        line: sdrryAklfhc@hHvI
        junctions: "1"
  - route: Vajdahunyad Castle to urinal
    paths:
      - line: "}ybsyAgbukc@oJbQe@~@"
        junctions: "0"
      - ground: bridge
        line: sfcsyAcntkc@uHbQ
      - line: ipcsyA_|skc@eBjD
        junctions: "1"
  - route: Széll Kálmán tér to mekk-elek
    paths:
      - line: ebrryAg{dhc@NoArBaGnFhA
        junctions: 1 2 3
  - route: Vörösmarty tér to mr-beans-teddy
    paths:
      - street: Vörösmarty tér
        ground: square
        line: wf~qyAqbwic@]eAc@uAuFmP
        junctions: 1 2 3
  - route: Vörösmarty Square to mr-beans-teddy
    paths:
      - street: Vörösmarty tér
        ground: square
        line: _z}qyAitwic@{C}I
        junctions: "1"
  - route: Nyugati pályaudvar to skala-kope
    paths:
      - street: Váci út
        line: ooyryA}yajc@lBpAb@TxE~FxB`E
        junctions: 1 2 4
      - street: Nyugati tér
        line: i`yryAshajc@TtAF~CzBuA
        junctions: 0 2 3
      - street: Váci út
        line: o{xryAscajc@]kH
        junctions: 0 1
      - street: Nyugati aluljáró
        ground: passage
        line: m|xryA_majc@L`F
        junctions: 0 1
  - route: Batthyány Square to sad-tank
    paths:
      - street: Batthyány tér
        ground: square
        line: "{spryAmz_ic@DkL?kBFkC?I?U?U?iBzDKb@?j@?G_@"
        junctions: 1 3 4 5 7 10 11
  - route: Fővám Square to franz-joseph
    paths:
      - street: Fővám tér
        line: uikqyAsedjc@pEpKq@r@b@jA
        junctions: 1 3
  - route: National Theatre to headphones
    paths:
      - line: gfkpyA_a~jc@lPwOxQlItAkAzBvGhCkDnCt@
        junctions: 2 3 4 5 6
  - route: Astoria to theodor-herzl
    paths:
      - street: Múzeum körút
        line: gmyqyAutijc@i@Z
        junctions: "1"
      - street: Károly körút
        line: qnyqyAysijc@wHjFy@h@cLtGmWbPwA~@aTvNmD`C
        junctions: 0 1 2 4 5 7
  - route: Rudas Baths to ratatouille-rat
    paths:
      - street: Szent Gellért rakpart
        line: igoqyAahric@ub@xf@}A~A
        junctions: 1 2
  - route: Nyugati Station to skala-kope
    paths:
      - line: q}xryAg`ejc@lDhHT_@vCuDjSdc@
        junctions: "2"
      - street: Teréz körút
        line: i~wryAmycjc@x@iA
        junctions: "1"
      - line: o|wryAw{cjc@T^
        junctions: 0 1
  - route: Erzsébet Square to mr-beans-teddy
    paths:
      - line: iaaryAgq{ic@qFt@
        junctions: "1"
  - route: Müpa to headphones
    paths:
      - street: Komor Marcell utca
        line: ghhpyAye`kc@NzQh@~q@
        junctions: 1 2
  - route: Széchenyi István Square to pinocchio
    paths:
      - street: Széchenyi István tér
        line: ozcryAihqic@QHaFjBqGhBeNjCeG~@sD`AcC^_F~@
        junctions: 4 6 8
  - route: Semmelweis Klinikák to meerkat
    paths:
      - street: Üllői út
        line: avbqyAs{nkc@YpAwJdc@}Kda@[`B
        junctions: 1 2 4
  - route: Arany János utca to money-blower
    paths:
      - street: Podmaniczky Frigyes tér
        ground: square
        line: iljryAwh_jc@cTDaArAyB?
        junctions: 2 3
  - route: Deák Ferenc tér to mr-beans-teddy
    paths:
      - street: Deák Ferenc tér
        ground: square
        line: "{a`ryAqv~ic@mBQ"
        junctions: "1"
  - route: Vigadó Square to balloon-dog
    paths:
      - street: Apáczai Csere János utca
        line: ua|qyAa|sic@ZM
      - line: y`|qyAo|sic@r@Jp@^
      - street: Vigadó tér
        ground: square
        line: s}{qyAc{sic@b@t@T~@?hA
      - line: y{{qyAcusic@MjA]~@
      - street: Belgrád rakpart
        line: e}{qyAwpsic@c@j@
        junctions: "1"
      - line: i~{qyAkosic@vAjGj@~C
        junctions: 0 2
  - route: Széchenyi fürdő to urinal
    paths:
      - line: osfsyAalrkc@hCHbB?vA?vC?xQiBfHkAlDU
        junctions: 0 1 2 4 7
      - ground: steps
        line: acesyAcrrkc@jB_B
        junctions: 0 1
      - street: Kós Károly sétány
        line: u_esyAcurkc@`FbO
        junctions: 0 1
      - line: sxdsyA_erkc@nCwC|AiCnAmLMy\{BcP
        junctions: 0 1 2 5
  - route: City Park to urinal
    paths:
      - street: Paál László út
        line: ktasyAszwkc@oCD}Cj@kEtB
        junctions: "3"
      - line: edbsyAkuwkc@wH^iEjAiCtBgAhCc@`EG`Fj@tDlDtHx@`CLtA?hB]`EwCjHy@jBq@~Ac@jB?rAL`A|AhB
        junctions: 0 4 7 8 9 12 13 19
  - route: Castle Garden Bazaar to no-compote
    paths:
      - street: Ybl Miklós tér
        line: cnzqyAklgic@HCfA_@
        junctions: "1"
      - ground: steps
        line: qkzqyAomgic@`Ai@
      - street: Ybl Miklós tér
        line: oizqyAyngic@tRmI
      - line: yuyqyAgygic@[uB
      - street: Ybl Miklós tér
        line: uvyqyA}|gic@aR`I
      - ground: steps
        line: wizqyA{rgic@gAj@
      - street: Ybl Miklós tér
        line: _lzqyAoqgic@wAh@
        junctions: "1"
      - ground: steps
        line: wnzqyAepgic@i@_D
        junctions: "0"
      - line: apzqyAeugic@UaB
        junctions: "1"
  - route: Deák Square to mr-beans-teddy
    paths:
      - street: Deák Ferenc tér
        ground: square
        line: os_ryAst~ic@~DXiJph@mB^_AJ
        junctions: 1 2 4
      - street: Erzsébet tér
        ground: square
        line: g~_ryA{h}ic@iATE?{BR
        junctions: 0 3
  - route: Liberty Bridge to franz-joseph
    paths:
      - street: Szabadság híd
        ground: bridge
        line: amhqyA{u_jc@kw@mlB
      - street: Fővám tér
        line: mejqyAiccjc@k@uA
        junctions: "1"
  - route: Vigadó to balloon-dog
    paths:
      - line: ek|qyAsqtic@|AtA|AvHdBjH
        junctions: 1 3
      - street: Apáczai Csere János utca
        line: cb|qyAy{sic@LG
        junctions: "0"
  - route: Gellért Baths to yoda
    paths:
      - street: Kelenhegyi út
        line: ukeqyAsuwic@}Ew^uFob@{Iqf@MaAOi@
        junctions: 1 5
  - route: Central Market Hall to lisa-simpson
    paths:
      - line: mijqyAangjc@fEaFzIwKhHaJzDtIhC`GnAtC
        junctions: 1 2 3 4 6
      - street: Sóház utca
        line: ibiqyAougjc@zNmQ
        junctions: 0 1
      - street: Fővám tér
        ground: square
        line: mrhqyA}ghjc@Zt@
        junctions: 0 1
      - street: Sóház utca
        line: qqhqyAgfhjc@~C_DlPmP
        junctions: 0 1
      - street: Közraktár utca
        line: c{gqyAu|hjc@rGwE
        junctions: "1"
  - route: Hősök tere to stalins-boots
    paths:
      - street: Andrássy út
        line: _h`syA}ljkc@uA_C[k@
        junctions: "2"
  - route: Buda Castle to checkered-eared-rabbit
    paths:
      - street: Oroszlános udvar
        line: wl|qyAwzaic@jIvPsBhC
        junctions: 1 2
      - street: Szent György utca
        line: _f|qyAudaic@oA`B
        junctions: 0 1
      - street: Hunyadi udvar
        line: oh|qyAsaaic@oAwCoMxQmKySaAtAcGkK
        junctions: 0 4 5
      - line: cp}qyAaraic@}FcL
        junctions: 0 1
  - route: Vörösmarty tér to balloon-dog
    paths:
      - street: Vörösmarty tér
        ground: square
        line: wf~qyAqbwic@`JrXqE`K
        junctions: 1 2
  - route: Vienna Gate to buda-dog-market
    paths:
      - street: Bécsi kapu
        ground: steps
        line: ghnryAeaphc@DT?HF?F?D?
      - street: Anjou bástya
        line: kgnryAe`phc@`A_@D?j@I
        junctions: "2"
      - street: Bécsi kapu tér
        line: wcnryAoaphc@\I
      - street: Bécsi kapu
        ground: steps
        line: ybnryAyaphc@ZK
      - street: Bécsi kapu tér
        line: "}anryAebphc@`AStArAx@SUkBSkDO_BwC~A}A^"
        junctions: 2 3 5 6 7
      - street: Ostrom utca
        line: "{dnryAqhphc@sB^_A?wAI}ATmD~@eDtBwAjA"
        junctions: 4 7
      - street: Hunfalvy utca
        line: q}nryAc_phc@uAK
        junctions: 0 1
      - street: Linzi lépcső
        ground: steps
        line: g`oryAo_phc@cE_Csf@k_Ac@_AiAKqb@uEoTkC
        junctions: 0 2 3 4 5 6
  - route: Blaha Lujza Square to diver
    paths:
      - street: Blaha Lujza tér
        ground: square
        line: s|}qyAyh|jc@{Fua@cEkAmDwO
        junctions: 1 2 3
  - route: Kossuth Lajos tér to axe
    paths:
      - street: Kossuth Lajos tér
        ground: square
        line: ecoryAwloic@?}AiAJc@?gHclAkEkC
        junctions: 3 5
  - route: Heroes' Square to urinal
    paths:
      - line: wrasyA}jlkc@pBaDd@s@wHwMwEwIs@kA
        junctions: 2 3 4 5
      - street: Hősök tere
        ground: square
        line: c`bsyAommkc@c@j@
        junctions: 0 1
      - line: gabsyAclmkc@mFaJ
        junctions: 0 1
      - street: Hősök tere
        ground: square
        line: uhbsyAewmkc@eBtC
        junctions: 0 1
      - line: "{kbsyAormkc@uFwJ"
        junctions: 0 1
      - street: Hősök tere
        line: qsbsyAg~mkc@s@kCsBi@
        junctions: 0 1 2
  - route: Keleti Station to miksa-roth
    paths:
      - line: mleryAokxkc@qC?wC?wH?uFK
        junctions: 1 3
      - street: Baross tér
        line: egfryA{kxkc@gA?yQ`AaAr@gAjCuAtD_B`BaChCkBjB
        junctions: 1 4 6 7 8
      - street: Thököly út
        line: umgryAkswkc@hElL
        junctions: 0 1
      - street: Nefelejcs utca
        line: kggryA}ewkc@}l@pl@wq@hp@}`@p`@
        junctions: 0 1 2
  - route: Szimpla Kert to theodor-herzl
    paths:
      - street: Kazinczy utca
        line: ip~qyAgjpjc@m\rRsBhA
        junctions: "2"
  - route: Elisabeth Bridge to swinging-vuk
    paths:
      - street: Erzsébet híd
        ground: bridge
        line: wwrqyAegtic@ne@|lBrDvO`CvJvAvH
      - street: Döbrentei tér
        ground: bridge
        line: ydqqyA_soic@x@tGZ`I?tBEjB
      - ground: steps
        line: ibqqyAeynic@MjCk@hCy@tB
      - street: Szent Gellért rakpart
        line: "}eqqyAylnic@wAt@"
      - line: uhqqyAcknic@_AIcCu@TuBx@kClDkD
        junctions: 2 4
      - ground: passage
        line: "{fqqyAqznic@xVmS"
        junctions: "1"
      - line: aopqyA_ooic@tAuAfFUfD?
        junctions: 0 1 2 3
  - route: Budapest Zoo to vilmos-zsigmondy
    paths:
      - line: "{eisyA{xlkc@pBnAFuE"
        junctions: "1"
      - street: Állatkerti körút
        line: abisyAa}lkc@s@aMUwMgAmQq@wFoAaLMkH
        junctions: "4"
      - line: ckisyAojokc@hCkG`CTrB?
        junctions: 1 3
      - street: Állatkerti körút
        line: c_isyAerokc@OmMc@wL
        junctions: 0 2
      - line: w`isyAknpkc@tFkAfF_A
        junctions: 0 1 2
      - street: Állatkerti körút
        line: yqhsyAwrpkc@uAaP
        junctions: 0 1
      - line: othsyAycqkc@fFaAjNy`@~CkGvHuAfHmKjEaJpEuHbBcK
        junctions: 0 1 2 3 4 7 8
  - route: Bajcsy-Zsilinszky út to mr-beans-teddy
    paths:
      - street: Andrássy út
        line: uedryAyl`jc@zA`Cx@rA`AjA
        junctions: "3"
      - line: "}~cryAwc`jc@nCuE"
        junctions: 0 1
      - street: Andrássy út
        line: mzcryAmj`jc@bJ`PpE`J
        junctions: 0 1 2
      - street: József Attila utca
        line: whcryAin_jc@hHlM
        junctions: 0 1
      - street: Bajcsy-Zsilinszky út
        line: m_cryA{__jc@|AT
        junctions: 0 1
      - street: József Attila utca
        line: o|bryAe__jc@tAhAhAjAlA`NzBxVvAlQb@jF
        junctions: 0 2 3 5 6
  - route: Bajcsy-Zsilinszky út to harry-houdini
    paths:
      - street: Andrássy út
        line: mzcryAmj`jc@_HmLyCkF}j@acA
        junctions: 0 1 3
  - route: Kossuth Lajos tér to lunar-rover
    paths:
      - street: Vértanúk tere
        ground: square
        line: syoryAocric@aF_z@
        junctions: "0"
      - line: u`pryAo~sic@rBaH
        junctions: "1"
      - street: Báthory utca
        line: a}oryAqgtic@uAmSeBe^[uG]wFeDsq@
        junctions: 0 2 3 4 5
  - route: Lukács Baths to wind-up-trabant
    paths:
      - line: krgsyAah}hc@rEBjE~ClM_@zU??mW
        junctions: 3 4 5
      - street: Árpád fejedelem útja
        line: a`fsyAk|}hc@gAkDc@e\
        junctions: 0 2
  - route: Széchenyi Baths to vilmos-zsigmondy
    paths:
      - line: mkhsyAyttkc@rDjLq@j@pJbZoH`H_D`BkBr@mBTwCuAwCkD
      - street: Állatkerti körút
        line: szhsyAqdskc@wCkFkB_F
      - line: wbisyA}rskc@fAaAzB_CgFmO_KlLeB~B
        junctions: 3 5
      - street: Állatkerti körút
        line: asisyA_xskc@zDvL`HlR
        junctions: 0 2
      - line: cdisyAyvrkc@`CuD
        junctions: "0"
      - street: Állatkerti körút
        line: a`isyAo|rkc@xEvG
      - line: gyhsyAwsrkc@xGhDvCs@|F?zI?
        junctions: 1 3 4
  - route: Keleti pályaudvar to miksa-roth
    paths:
      - street: Baross tér
        ground: square
        line: otdryAaatkc@qB_GkL{\wH`JgA~AoAtAcEjEoA^}Aj@
        junctions: 1 2 3 4 5 6 8
      - street: Bethlen Gábor utca
        line: o_fryAmmtkc@wCjCMhByg@pc@yr@|m@
        junctions: 0 2 3 4
      - street: Péterfy Sándor utca
        line: iairyAgrqkc@we@ysA
        junctions: 0 1
  - route: Ferenciek tere to theodor-herzl
    paths:
      - street: Ferenciek tere
        ground: square
        line: o`wqyAspajc@|@aA}FaL
        junctions: 1 2
      - street: Kossuth Lajos utca
        line: ofwqyAw_bjc@oKsk@kIqe@yJ{k@
        junctions: 0 1 2 3
      - line: eixqyAy_fjc@yBtAmBhA
        junctions: 0 1 2
      - street: Kossuth Lajos utca
        line: mpxqyAyzejc@qGo]yCwIcBuFyJ{f@
        junctions: 0 2 4
      - street: Károly körút
        line: wlyqyAsshjc@yB~@
        junctions: "0"
      - street: Kossuth Lajos utca
        line: qpyqyAsqhjc@y@kEO_@
        junctions: "2"
  - route: Keleti pályaudvar to noahs-ark
    paths:
      - street: Bethlen Gábor utca
        line: iairyAgrqkc@g`Atz@}RbQ
        junctions: 0 1 2
  - route: Opera to harry-houdini
    paths:
      - street: Andrássy út
        line: "}xhryAmjgjc@rIvN"
        junctions: "1"
      - street: Dalszínház utca
        line: inhryAuzfjc@vCuE
        junctions: 0 1
      - street: Andrássy út
        line: qihryAkagjc@b]pi@fv@nrA
        junctions: 0 1 2
  - route: Blaha Lujza tér to rezso-seress
    paths:
      - street: Rákóczi út
        line: ___ryAkl~jc@TjDLtAT`E
        junctions: 0 3
      - street: Rákóczi út
        line: cj_ryA}}}jc@`C`G
        junctions: 0 1
      - street: Erzsébet körút
        line: af_ryA{u}jc@j@^zD~A
        junctions: 0 2
      - street: Rákóczi út
        line: y~~qyA{q}jc@dBjJb@`DlBvKp@jE
        junctions: 0 2 4
      - street: Akácfa utca
        line: ou~qyAin|jc@ef@hv@k@~@oAjB
        junctions: 0 3
  - route: Kodály körönd to hanna-szenes
    paths:
      - street: Rózsa utca
        line: qttryAagyjc@lB_Cjf@us@jLqQjNiThMwP
        junctions: 0 1 2 3 4 5
  - route: Kálvin Square to franz-joseph
    paths:
      - street: Kálvin tér
        line: "{moqyAmiljc@xFlD"
        junctions: "1"
      - street: Ráday utca
        line: afoqyA_dljc@x@_C
        junctions: 0 1
      - street: Vámház körút
        line: u{mqyA_ojjc@x@tB
        junctions: "0"
      - street: Lónyay utca
        line: "{ymqyAikjjc@c@jD"
      - line: _{mqyA}ejjc@?~@
        junctions: "1"
      - street: Vámház körút
        line: _{mqyA}cjjc@tA`EvH`Ptm@dxA
        junctions: 0 3
      - street: Pipa utca
        line: "{_lqyAssfjc@Z_@"
        junctions: 0 1
      - street: Vámház körút
        line: __lqyAstfjc@jEjIfFvLvCvG~C`H
        junctions: 0 1 2 3
      - line: sgkqyAujejc@hC^
        junctions: "1"
      - street: Fővám tér
        line: ickqyAuiejc@Lh@hJnVhHvRrBvFZhC?jD
        junctions: 0 1 3 6
  - route: Hősök tere to urinal
    paths:
      - line: _``syAk_kkc@TuD
        junctions: 0 1
      - street: Dózsa György út
        line: i_`syAaekkc@fCmV
        junctions: 0 1
      - street: Hősök tere
        line: a{_syAo|kkc@eDaH
        junctions: 0 1
      - street: Hősök tere
        ground: square
        line: g``syAqelkc@k@h@y@jA
        junctions: 0 1
      - street: Hősök tere
        line: mc`syA{alkc@}CU
        junctions: "1"
      - street: Hősök tere
        ground: square
        line: kh`syAqblkc@aAuAgYgf@oKmQq@iA
        junctions: 0 1 2 3
      - street: Olof Palme sétány
        line: wrasyAgankc@oAtB
        junctions: "1"
      - street: Hősök tere
        ground: square
        line: guasyAq}mkc@}AuBc@Uc@UaASy@?kB~@y@hAsB`Dq@tA
        junctions: 0 7 8 9
  - route: Mexikói út to dr-bubo
    paths:
      - line: yvjsyAcjflc@uD`@gFh@y@H
        junctions: 1 3
      - street: Horvát Boldizsár utca
        line: qeksyAmgflc@`CjExG`LfDvG
        junctions: 0 3
      - street: Mexikói út
        line: msjsyAgkelc@mB~CaC`DgFjLwCvEoC~EaAtB
        junctions: 0 1 2 3 4 5 6
      - line: omksyAkbdlc@|A`Ej@jB
        junctions: 0 1
      - street: Mexikói út
        line: eiksyA}xclc@eDtE
      - ground: steps
        line: knksyAgrclc@k@~@x@jB
        junctions: "1"
      - ground: passage
        line: "}mksyA{lclc@fMb\\"
      - ground: steps
        line: u_ksyAwoblc@dB`F
      - line: o|jsyAuhblc@nAjD|T?vYkA
        junctions: 1 2
      - ground: passage
        line: iiisyAueblc@fCuAnKnQrIjN|A_D
        junctions: 1 2 3
      - ground: steps
        line: _khsyAokalc@vAaC
      - street: Hungária körút
        line: ghhsyAqoalc@|AiEzFyM
        junctions: 1 2
      - street: Bethesda utca
        line: m}gsyAudblc@nj@p|Ab@~@r@`C
        junctions: 0 2 3
  - route: Gül Baba's Tomb to wind-up-trabant
    paths:
      - ground: steps
        line: k~csyAuexhc@GwQy@aEeIuE
        junctions: 2 3
      - street: Gül Baba utca
        line: sjdsyAeeyhc@TkATuCrBmhA?_A
        junctions: 0 3 4
      - street: Török utca
        line: sedsyAuw{hc@_F_FgDaIS_@
        junctions: 0 3
      - street: Üstökös utca
        line: ordsyAwi|hc@?k@O_B
        junctions: 0 2
      - street: Frankel Leó út
        line: _sdsyAcn|hc@vA_Ab|@wNp@KvAUfHsA
        junctions: 0 2 3
      - street: Vidra utca
        line: qebsyAqc}hc@nAuA
        junctions: "1"
      - line: acbsyAgf}hc@b@h@TT
        junctions: 0 2
      - street: Vidra utca
        line: gabsyAgd}hc@`AuDZaEMuDeDqg@
        junctions: 0 4
  - route: Opera House to harry-houdini
    paths:
      - street: Dalszínház utca
        line: msiryAujejc@rNcSnMcQ
        junctions: 1 2
  - route: Fisherman's Bastion to chief-worm
    paths:
      - line: q|hryAakxhc@DTnA_AfA_@gCmP
        junctions: 1 2 3
      - street: Hunyadi János út
        line: "{{hryAy~xhc@hEkB"
      - line: quhryAebyhc@}AuI
        junctions: "1"
      - street: Hunyadi János út
        line: oxhryA{lyhc@x@k@
        junctions: "0"
      - line: uvhryAgnyhc@c@_C]uB
        junctions: 1 2
      - street: Donáti utca
        line: "{sfryAgf{hc@gFaL"
        junctions: 0 1
      - street: Ponty utca
        ground: steps
        line: c{fryAis{hc@aCk|@
        junctions: 0 1
      - street: Ponty utca
        line: e_gryAup}hc@gK_`AcEq^[_DU_C
        junctions: 0 1 2 3 4
      - street: Fő utca
        line: csgryAgz`ic@sNhE
        junctions: 0 1
      - street: Halász utca
        line: wbhryA}s`ic@MsA
        junctions: 0 1
      - street: Fő utca
        line: echryAqv`ic@gDhA
        junctions: 0 1
      - street: Halász utca
        line: mhhryAgt`ic@mFed@
        junctions: 0 1
  - route: Vörösmarty utca to hanna-szenes
    paths:
      - street: Andrássy út
        line: _prryAm{ujc@}BwD
        junctions: "1"
      - street: Vörösmarty utca
        line: "}srryAeavjc@`@s@j@u@"
        junctions: 0 2
  - route: Ferenciek tere to mr-beans-teddy
    paths:
      - street: Ferenciek tere
        ground: square
        line: o`wqyAspajc@g@h@uD~DqEvFb@~BNtG
        junctions: 1 2 3 4 5
      - street: Petőfi Sándor utca
        line: klwqyA{t`jc@qCjEeIvK{DvGcQlVaTn]
        junctions: 0 1 4 5
      - street: Párizsi utca
        line: ehyqyAac~ic@s@uA
        junctions: 0 1
      - street: Petőfi Sándor utca
        line: yiyqyAwe~ic@i[|c@aChD{PnV
        junctions: 0 1 2
      - street: Szervita tér
        ground: square
        line: a|zqyA_d|ic@GHGJMH[^gPlSMToAtA
        junctions: 1 3 4 5 6
      - street: Bécsi utca
        line: ar{qyAej{ic@}MbPUR]^STsB~AiA`Cqi@lTew@lM
        junctions: 4 6 7 8
  - route: Bajcsy-Zsilinszky út to theodor-herzl
    paths:
      - street: Andrássy út
        line: iocryAky_jc@|A^
        junctions: "0"
      - street: Bajcsy-Zsilinszky út
        line: klcryAkx_jc@lPI~_A~@
        junctions: 1 2
      - street: Deák Ferenc tér
        line: "}y`ryAuv_jc@tK_BzNcXfAK"
        junctions: 0 3
  - route: Kossuth Lajos tér to pinocchio
    paths:
      - street: Kossuth Lajos tér
        ground: square
        line: sforyAiooic@FtBnAxUdPh@zP~AF`CrBh@
        junctions: 0 1 5 6
      - street: Akadémia utca
        line: "}|mryAcknic@fj@i@bn@mI`g@aIhC_@rB_@tt@wLhn@yW"
        junctions: 0 1 2 4 6 7
  - route: Castle Hill to checkered-eared-rabbit
    paths:
      - street: Tárnok utca
        line: c}eryAuqvhc@zHaJ
        junctions: "1"
      - street: Anna utca
        line: gseryAw|vhc@]u@
        junctions: 0 1
      - street: Tárnok utca
        line: eteryAm~vhc@b@_@zGwFdD_Db@_@`FaGRU
        junctions: 0 1 3 6
      - street: Hajadon utca
        line: e|dryA}uwhc@\j@hJlQLT
        junctions: 0 3
      - street: Úri utca
        line: oodryAmawhc@jX{b@
        junctions: 0 1
      - street: Móra Ferenc utca
        line: cvcryAiexhc@r@rAx@tA
        junctions: 0 1 2
      - street: Dísz tér
        line: urcryA_`xhc@|AuExBkLpCcMdDaMb@kBvAkE`CuHzBaHxBuExLyOx@_@
        junctions: "0"
      - street: Palota út
        line: "}bbryAge{hc@r@Jj@R"
        junctions: "2"
      - street: Szent György utca
        line: "}_bryAgd{hc@xBuBfD_C|AiArIaGnTwN"
        junctions: 0 1 3 4 5
      - line: ys`ryAaf|hc@yBwMUkAaAkF
        junctions: 0 1 2
      - street: Színház köz
        line: kz`ryAq~|hc@oCmP
      - street: Színház utca
        line: "{~`ryA_p}hc@b@U~CiB~XmRzBaA|AuA"
        junctions: 2 4 5
      - street: Szent György tér
        ground: square
        line: "}w_ryAel~hc@dD_F`AkFsGyT"
        junctions: 0 1 2 3
  - route: Holy Trinity Square to chief-worm
    paths:
      - street: Szentháromság tér
        ground: square
        line: w}gryAuvuhc@tFdK?JDHx@jA
        junctions: 2 3 4
      - street: Szentháromság tér
        line: atgryAmguhc@fFcPpCaM
        junctions: 0 1 2
      - street: Szentháromság tér
        ground: square
        line: ghgryAsfvhc@y@aC
        junctions: 0 1
      - street: Tárnok utca
        line: ajgryAujvhc@tAuA
        junctions: "0"
      - street: Szentháromság tér
        ground: square
        line: kggryAkmvhc@Ms@Gu@EUGu@
        junctions: "1"
      - line: ohgryAasvhc@_DmV_Fea@[kAOI
        junctions: 1 2 4
      - street: Jezsuita lépcső
        line: "{ugryAkoxhc@Tu@"
        junctions: "0"
      - street: Jezsuita lépcső
        ground: steps
        line: eugryAaqxhc@\_AgDwJT_@zDuDdBkB~HcQ
        junctions: "4"
      - line: wegryA_{yhc@p@uAp@uB\iA
        junctions: 1 2
      - street: Jezsuita lépcső
        ground: steps
        line: uagryAuczhc@pLmS`AaB
        junctions: 1 2
      - street: Hunyadi János út
        line: arfryAe{zhc@nA_C
        junctions: 0 1
      - street: Csónak utca
        line: qofryAe_{hc@}A_C
        junctions: 0 1
      - street: Donáti utca
        line: orfryAec{hc@k@aB
        junctions: 0 1
  - route: Arany János utca to harry-houdini
    paths:
      - street: Podmaniczky Frigyes tér
        ground: square
        line: iljryAwh_jc@dREdBj@vCtBT?xBH|DH
        junctions: 3 5 6
      - street: Podmaniczky Frigyes tér
        line: wfiryAgc_jc@DaO
        junctions: 0 1
      - street: Bajcsy-Zsilinszky út
        line: qfiryAis_jc@xJHxu@j@
        junctions: 0 1 2
  - route: Matthias Church to chief-worm
    paths:
      - line: yyhryAs}vhc@nEhS
      - street: Szentháromság tér
        ground: square
        line: ishryAiivhc@TtC
        junctions: "1"
      - street: Szentháromság tér
        line: srhryAsdvhc@|AkAj@_@vCu@b@ItDu@dDIpEH`HT
        junctions: 0 3 8
      - street: Szentháromság tér
        ground: square
        line: "}mgryA_kvhc@Eu@"
        junctions: 0 1
      - line: cngryAulvhc@{BwOq@uE`EkE
        junctions: 0 2 3
  - route: Bajza utca to stalins-boots
    paths:
      - street: Andrássy út
        line: _nzryAeabkc@eB{Cmt@cnA
        junctions: 1 2
      - street: Munkácsy Mihály utca
        line: sf|ryAeudkc@bBkCbb@qm@vYgb@
        junctions: 0 1 2 3
  - route: Vörösmarty utca to fourteen-carat-car
    paths:
      - street: Izabella utca
        line: qrsryAwtwjc@|AaC~C_FtiAieB|c@sq@fo@u_Anq@uaAdBkC
        junctions: 0 1 3 4 5 7
  - route: Széchenyi fürdő to stalins-boots
    paths:
      - line: qdfsyAwkrkc@rGlIvE`IfFjIjGvJlD~C~E`DlN~FnCjA
        junctions: 0 3 4 8
      - street: Kós Károly sétány
        line: eedsyAulpkc@nAtD
        junctions: 0 1
      - street: Vázsonyi Vilmos sétány
        line: ubdsyA_gpkc@|AkA`FuD
        junctions: 0 1 2
  - route: Bajza utca to winnie-the-pooh
    paths:
      - street: Andrássy út
        line: _nzryAeabkc@`CdE
        junctions: "1"
      - street: Bajza utca
        line: "}izryA_{akc@jBkCjB_C"
        junctions: 0 1
      - street: Andrássy út
        line: eczryAkcbkc@nA~B
        junctions: "1"
      - street: Bajza utca
        line: u`zryAk_bkc@T_@hOyUzIwMbQwTl}A{zAxBuB|DwH
        junctions: 0 3 4 6 7
      - street: Bajza utca
        line: cguryAuhgkc@zD_F`AaAjXcWrIaIrNkMxb@qb@pEkA
        junctions: 0 3 5 7
  - route: Citadella to swinging-vuk
    paths:
      - street: Citadella sétány
        line: ewkqyAm~oic@QjAFtCb@tDTjD?jJy@d\
        junctions: "6"
      - line: owkqyAwcnic@aCkI
        junctions: "0"
      - ground: steps
        line: q{kqyAcnnic@oAkFgAuC]k@q@ScEUeB_Ac@k@c@kCk@uEaA_B{FaF
        junctions: 4 11
      - line: uylqyAkuoic@iA`D}C~EqClIgAjEwCtEuDhBMkGMiC]aGy@aDq@uAs@_Ai@_AiAuAcBTaAtBoAjCoAtD
        junctions: 0 1 6 18
      - ground: steps
        line: yfnqyAgcoic@mFjEsBtC}DtH
        junctions: 0 3
      - line: ywnqyAonnic@gCiB_BjJwClKaHtJsB`DcB~DcCjFnAwPfFwNr@uBOkAy@T
        junctions: 0 1 3 7 8
      - street: Szent Gellért rakpart
        line: unoqyAwbnic@qQbTeSbO
        junctions: "2"
      - ground: steps
        line: mupqyAo}lic@hAmLmBjB}A~C
        junctions: 0 1
      - street: Hegyalja út
        line: oypqyAqbmic@kBjB
      - line: "{|pqyAe_mic@oAu@"
        junctions: "1"
      - street: Hegyalja út
        line: k_qqyA{`mic@ZaE
        junctions: "0"
      - street: Szent Gellért rakpart
        line: o~pqyA}fmic@dBiE|AwC
      - ground: steps
        line: kxpqyA_rmic@jJaI
      - street: Szent Gellért rakpart
        line: _mpqyAa|mic@~@_A
        junctions: "1"
      - street: Szent Gellért lépcső
        ground: steps
        line: _kpqyAa~mic@[_A
        junctions: 0 1
      - street: Szent Gellért rakpart
        line: "{kpqyAa`nic@~EuEvHwKnAkBhE_G"
        junctions: 0 4
  - route: Oktogon to rezso-seress
    paths:
      - street: Andrássy út
        line: cknryAgvojc@pBhDjB~C
        junctions: 1 2
      - street: Oktogon
        line: ednryA}kojc@rB_E
        junctions: 0 1
      - street: Andrássy út
        line: q`nryA}qojc@vTn`@
        junctions: 0 1
  - route: Opera to rezso-seress
    paths:
      - street: Andrássy út
        line: "}xhryAmjgjc@yLmS_BkC"
        junctions: "2"
      - street: Hajós utca
        line: wiiryAgchjc@xCkE
        junctions: 0 1
      - street: Andrássy út
        line: "}diryAsihjc@gt@mkA"
        junctions: 0 1
  - route: Kodály körönd to garfield
    paths:
      - street: Szív utca
        line: a{uryAmb{jc@nAiCxb@a~@zWqj@pb@uv@bLwS
        junctions: 0 1 2 3 4 5
      - street: Rottenbiller utca
        line: ekrryAy}`kc@nAkB~JaN
        junctions: 0 2
      - line: uqoryAexdkc@?kADuBLkCNiBD_A
        junctions: 0 5
      - street: Rottenbiller utca
        line: "{|nryAupekc@zBuBn[o[df@{c@|AuA"
        junctions: 0 4
  - route: Rákóczi tér to diver
    paths:
      - street: Rákóczi tér
        line: "{evqyAcs`kc@Z`D"
        junctions: "1"
      - street: József körút
        line: _evqyAan`kc@aCh@sBj@
        junctions: 0 1 2
      - line: ulvqyAkk`kc@aCvT
        junctions: 0 1
      - street: József körút
        line: wpvqyAsu_kc@}FTqb@~A_DT
        junctions: 0 1 2
      - street: Bérkocsis utca
        line: gaxqyAgq_kc@\jC
        junctions: "1"
      - street: József körút
        line: i`xqyA{l_kc@{{BvMkUhA_DJiCT
        junctions: 0 4
      - street: Népszínház utca
        line: "{||qyAwz~jc@?~B?t@"
        junctions: 0 1
      - line: "{||qyAau~jc@F~A"
      - street: Népszínház utca
        line: s||qyAar~jc@?t@DjC
        junctions: 1 2
      - street: József körút
        line: m||qyA_l~jc@}A^kL~C
        junctions: 0 1 2
  - route: Déli pályaudvar to mekk-elek
    paths:
      - line: uaeryAgzdhc@kAqI
        junctions: "1"
      - street: Krisztina körút
        line: aderyAydehc@qC~@
        junctions: 0 1
      - ground: steps
        line: sheryAybehc@wCtB
        junctions: 0 1
      - street: Krisztina körút
        line: kmeryAc_ehc@eD^mBuE
        junctions: 0 1
      - ground: passage
        line: _veryAydehc@eDuGsBwE_FwJcC`D
        junctions: 1 2 3
      - street: Krisztina körút
        line: "}ifryA}zehc@aQlTqCtB_D`DmWjIkX`DcEaBsB?qEj@eDtAcLtAmUaCgWkE"
        junctions: 2 7 9 12
      - line: uhkryAatdhc@MtAk@jA
        junctions: "0"
      - street: Krisztina körút
        line: ojkryA_odhc@y@h@aAJy@a@
      - line: epkryAkndhc@i@_AoA~@
        junctions: "1"
      - street: Krisztina körút
        line: _tkryAkndhc@oA`@_FU}DkAaC_A
        junctions: "4"
      - line: oglryAkrdhc@E^s@~@
        junctions: "0"
      - street: Krisztina körút
        line: iilryAkodhc@y@T_A_@
        junctions: "1"
      - line: cmlryAuodhc@k@_AGk@
        junctions: "2"
      - street: Attila út
        line: wnlryAasdhc@kBJ
        junctions: "0"
      - street: Krisztina körút
        line: crlryAurdhc@iHu@uAUc@U
        junctions: "3"
      - street: Körmöci utca
        line: g_mryAwudhc@US
        junctions: 0 1
      - street: Attila út
        line: "}_mryAkvdhc@gA~@oAhA_KlG"
        junctions: 0 1
      - street: Krisztina körút
        line: upmryAsidhc@wAkA
        junctions: "1"
      - street: Vérmező út
        line: msmryA_ldhc@sBuB
        junctions: 0 1
      - street: Attila út
        line: awmryAuodhc@iJ`I
        junctions: "0"
      - street: Vérmező út
        line: kbnryAsedhc@aAIaHkAqSkHeBk@_D_AoOuEiC_A
        junctions: 1 4 7
      - street: Várfok utca
        line: a_pryAw}dhc@s@hDi@`D
        junctions: 0 1
      - street: Vérmező út
        line: _bpryAksdhc@wC_A
      - street: Várfok utca
        line: wfpryAkudhc@Uh@
        junctions: "1"
      - street: Vérmező út
        line: mgpryAatdhc@sB_BmBkAgCiC{Zq_@U_@
        junctions: 0 2 3 5
  - route: II. János Pál pápa tér to diver
    paths:
      - street: II. János Pál pápa tér
        line: kg{qyA{ckkc@h@BcS`Iy]bO
        junctions: 1 2 3
      - street: Szilágyi utca
        line: _y|qyAqijkc@b@jG
        junctions: 0 1
      - street: II. János Pál pápa tér
        line: "{w|qyAeajkc@{DjB}{@n`@sEtB"
        junctions: 0 2 3
      - street: Bezerédj utca
        line: ia_ryAsxhkc@vWp}AZtB
        junctions: 0 1 2
      - street: Kiss József utca
        line: ug~qyAkvekc@gj@lW_IvDwV`L
        junctions: 0 3
      - street: Rákóczi út
        line: ut`ryAckdkc@j@tC
        junctions: 0 1
      - street: Hársfa utca
        line: is`ryAmfdkc@}D`E
        junctions: 0 1
      - street: Rákóczi út
        line: gy`ryAk`dkc@pQjcAj@jC
        junctions: 0 2
      - street: Osvát utca
        line: ie`ryAswakc@gA~@mjAz`B
        junctions: 0 2
  - route: Liberty Statue to swinging-vuk
    paths:
      - line: uqjqyAc_ric@sBi@sB?}A^
      - street: Citadella sétány
        line: "{{jqyAm_ric@uAh@y@tAiAjCy@tD{DtE"
        junctions: 1 4
      - ground: steps
        line: kjkqyAujqic@y@`B
      - street: Citadella sétány
        line: elkqyAsgqic@wOb\oA`Fk@jDUhCSvKUxO
        junctions: "6"
  - route: Déli Station to mekk-elek
    paths:
      - line: cudryAusdhc@s@aCeFwQ
        junctions: 1 2
      - street: Krisztina körút
        line: "}}dryAojehc@cEtD"
        junctions: 0 1
  - route: Opera to lunar-rover
    paths:
      - street: Hajós utca
        line: wiiryAgchjc@wE`H
        junctions: 0 1
  - route: Oktogon to hanna-szenes
    paths:
      - street: Andrássy út
        line: cknryAgvojc@qFmJaAaBq@iAgAkByJmQkBkD
        junctions: 1 4 5 6
  - route: National Museum to franz-joseph
    paths:
      - line: ourqyAknnjc@lAkA`KuAtATp@TTaDMaEpCS~@K`CT~AtAx@?
        junctions: 4 6 11
      - street: Múzeum utca
        line: asqqyAyznjc@y@kIk@kG
        junctions: 0 2
      - line: gvqqyAqmojc@~CaAx@S
        junctions: 0 2
  - route: Móricz Zsigmond körtér to yoda
    paths:
      - street: Móricz Zsigmond körtér
        line: afxpyAgspic@gDI
      - line: ikxpyAqspic@mDj@
        junctions: "1"
      - street: Bartók Béla út
        line: wpxpyAerpic@U_A]uAEUGi@Mk@U_AaCwJ{BaHkGwU}AaEeBaE
        junctions: 0 6 7 8 9 10 11
      - line: kjypyA}sric@k@_@
        junctions: "0"
      - street: Bartók Béla út
        line: wkypyA}tric@k@iBu\ckAq@aDaA_Ci@kBuIkPaJyQmImP_IwOiCkE_MaNkJmJ}AuAy@iAy@kAc@_@
        junctions: 1 2 4 8 9 10 11 12 14 16
      - street: Bertalan Lajos utca
        line: i_}pyAm`yic@nAkDZkE
        junctions: 0 1 2
      - street: Bartók Béla út
        line: "}{|pyAelyic@er@o[sBs@sIkDaAk@sBi@wTkH{UwGcL_DuIuBk@_@mAa@aASq@KsB_@i{@cViCiAi@_@]U"
        junctions: 0 1 3 4 5 8 9 11 13 14 15 17 18
      - line: mucqyAkl|ic@j@e]
        junctions: 0 1
  - route: Árpád Bridge to russian-warship
    paths:
      - street: Árpád híd
        ground: bridge
        line: m{ntyAqxyic@xBwNvTg}A_Ai@yC_C}AuBmAwDk@uD]kENuEh@kEhA_D|AaCxB_CvC_AhCUjB^rBh@\iBj@uD~w@anFr@uD
        junctions: 2 3
      - street: Árpád híd
        line: oxktyAsyfjc@LaCDkF
      - line: "{wktyAaegjc@cBwI"
        junctions: "1"
      - street: Róbert Károly körút
        line: _{ktyAyogjc@x@uBdDuKfFoZ
        junctions: 0 1 2 3
      - ground: steps
        line: wlktyAu{hjc@c@u@TcQ
        junctions: "0"
      - street: Róbert Károly körút
        line: emktyAooijc@LkH
        junctions: "1"
      - line: wlktyA{xijc@vHkC
        junctions: 0 1
      - street: Népfürdő utca
        line: _cktyAg}ijc@D?bJ`DvJjCbG~A
        junctions: 0 2 3 4
      - street: Róbert Károly körút
        line: ycjtyAypijc@`AwF
        junctions: 0 1
      - street: Népfürdő utca
        line: wajtyAqxijc@rBj@
        junctions: 0 1
  - route: Gellért Hill to swinging-vuk
    paths:
      - street: Citadella sétány
        line: _gjqyAankic@DnCElO?bT?xSGhEU`Cc@~AaCUMTiCj@aFa@kBSqO_AkGeY
        junctions: 7 8 13 14
      - line: gukqyAi~iic@iETuKt@
        junctions: 0 1 2
      - ground: steps
        line: ghlqyA}{iic@qEaE
        junctions: "0"
      - line: ynlqyA_bjic@cC_CqEkEaCkDaA_@sBu@cBUy@_Bs@uBq@uBiJmR{IvKy@k@s@i@k@uCq@aDq@_Dy@aIMuEe@kEpC{d@xBeUEkIaAaM
        junctions: 3 10 11 18 19 23
  - route: Keleti pályaudvar to fourteen-carat-car
    paths:
      - street: Baross tér
        ground: square
        line: otdryAaatkc@zGbS{BjEFtCT`C
        junctions: 2 3 4
      - street: Baross tér
        line: qndryAy}rkc@oA~C_DvPgAlGtPfj@
        junctions: 0 1 2 3
      - street: Rottenbiller utca
        line: sfdryAkspkc@TtL
        junctions: "1"
      - street: Baross tér
        line: "}edryAuepkc@vCjFbGlK"
        junctions: 0 1 2
      - street: Rottenbiller utca
        line: aycryA{qokc@yGvJy@t@oe@n`@
        junctions: 0 1 2 3
      - street: Munkás utca
        line: ejeryA}bnkc@rNj{@lIzj@
        junctions: 0 1 2
      - street: Huszár utca
        line: cpdryAuzjkc@sd@xRiChBeBjB
        junctions: 0 1
      - line: g}eryAe`jkc@uAtA
        junctions: "1"
      - street: Rózsák tere
        line: "}_fryAo}ikc@b@~ATjBT~BL`C"
        junctions: "0"
      - line: _}eryAaoikc@UtC
      - street: Rózsák tere
        line: u}eryAkjikc@c@~AoAtBkBtBiCtBiCjCsBtB}AtAeBhAeBtA}AJ
      - line: e}fryAelhkc@mAU
      - street: Rózsák tere
        line: s_gryA{lhkc@UH
        junctions: "1"
      - line: i`gryAqlhkc@zFbQ
        junctions: 0 1
      - street: Rózsák tere
        line: mxfryAmzgkc@mWnX
        junctions: 0 1
      - street: Izabella utca
        line: "{pgryA}`gkc@ae@|l@mFtGiOlQw`@pb@oAtA"
        junctions: 0 2 3 5
  - route: Ferenciek tere to franz-joseph
    paths:
      - street: Ferenciek tere
        ground: square
        line: q~vqyAurajc@~@~ChA`EDjD[T|HlShOnZjE`J
        junctions: 0 1 4 5 6 7
      - street: Duna utca
        line: izuqyAqf_jc@fAjDx_@|n@nA~E
        junctions: 0 1 2 3
  - route: Astoria to diver
    paths:
      - street: Rákóczi út
        line: czyqyAckijc@[_BGaDk@_Bx@kBN_D
        junctions: 0 2
      - street: Károly körút
        line: izyqyAq~ijc@fA_@
        junctions: "1"
      - street: Rákóczi út
        line: axyqyAq_jjc@yLss@oFg`@mKgq@mDyT
        junctions: 0 4
  - route: Bajza utca to urinal
    paths:
      - street: Andrássy út
        line: sf|ryAeudkc@gbAgcBuy@oxA}AkC
        junctions: 0 1 2 3
  - route: Oktogon to diver
    paths:
      - street: Liszt Ferenc tér
        ground: square
        line: iklryAixojc@`g@}q@b@a@j@sA|AkBhVo\~CaE
        junctions: 0 1 2 3 5 6
      - street: Király utca
        line: oajryA{urjc@|AjE
        junctions: 0 1
      - street: Kertész utca
        line: q~iryAoorjc@|_ByxA~}@onAzPcTx@u@tAiB`_Ba{B
        junctions: 0 1 2 5 6
  - route: II. János Pál pápa tér to fourteen-carat-car
    paths:
      - street: Luther utca
        line: ia_ryAsxhkc@eW`L_KjEqb@xRcC~@
        junctions: 0 1 4
      - street: Szövetség utca
        line: emaryAkogkc@i@lOy@tCaAjCcaAt`A}o@pj@sB`@e|@tHyyAvN
        junctions: 0 2 4 6 7 8
  - route: Vörösmarty utca to diver
    paths:
      - street: Andrássy út
        line: _prryAm{ujc@fBtCrBjD
        junctions: "2"
      - street: Vörösmarty utca
        line: cirryAkqujc@~@uBhAkBbB_Cd@u@b_@{f@
        junctions: 0 1 2 5
      - street: Hunyadi tér
        line: k`qryA_fwjc@vCtF
        junctions: 0 1
      - street: Vörösmarty utca
        line: s{pryAi~vjc@lBkC
        junctions: "0"
      - line: expryAubwjc@bZ_AjGIbEUzGU`CTxBHdBTrG^
        junctions: 2 8
      - street: Csengery utca
        line: _rnryAucwjc@zf@}m@to@iy@~QoSb[c_@fAuAniAetA
        junctions: 0 1 2 5 6
      - street: Almássy tér
        line: q}gryAmy~jc@nRcWtW{]
        junctions: 0 1 2
      - street: Almássy tér
        ground: square
        line: kqfryAmp`kc@bEkEhJaM
        junctions: 0 1 2
  - route: Lehel tér to skala-kope
    paths:
      - street: Váci út
        line: kygsyActjjc@rGlBb]lKUtBjEtA
        junctions: 1 3 4
      - street: Victor Hugo utca
        line: "}lfsyA{}ijc@oA`J"
        junctions: 0 1
      - street: Váci út
        line: mofsyAyrijc@fKtD
        junctions: "0"
      - ground: steps
        line: ecfsyAcmijc@pE~A
        junctions: "1"
      - street: Váci út
        line: s|esyAcjijc@fx@nU`ChCbCjAzDKpJ`F
        junctions: 0 1 4 5
      - street: Csanády utca
        line: wicsyAgfhjc@xBmO
        junctions: 0 1
      - street: Váci út
        line: "}ecsyAuvhjc@vM`DlRjM|FvE|KjHzIjG|CtB"
        junctions: 0 1 2 3 6
      - street: Balzac utca
        line: a_asyAaggjc@tDwO
        junctions: 0 1
      - street: Váci út
        line: ky`syAywgjc@d`Ars@dNvJ|bA~w@
        junctions: 0 1 2 3
      - line: ae|ryAm~cjc@c@hB
        junctions: 0 1
      - street: Váci út
        line: ef|ryAc{cjc@pXlR
        junctions: 0 1
      - street: Puczi Béla tér
        line: sl{ryAugcjc@dBkMtDaFjGuHdDaE|F?`HH|FbLz\rr@
        junctions: 0 2 3 5 7 8
      - street: Teréz körút
        line: k_yryAykbjc@tAkD
        junctions: "0"
      - street: Puczi Béla tér
        line: u|xryAeqbjc@vAI
        junctions: "1"
      - ground: steps
        line: "}yxryAoqbjc@eB~D"
        junctions: 0 1
      - street: Nyugati aluljáró
        ground: passage
        line: c}xryAokbjc@T^q@tAlF`LzDtD~CtB`Fi@`C_C`CtA
        junctions: 0 3 4 8
  - route: Petőfi Bridge to yoda
    paths:
      - street: Petőfi híd
        ground: bridge
        line: cf{pyAi}ojc@jD`JteAbpC
      - street: Irinyi József utca
        ground: bridge
        line: azxpyAcakjc@`ClN
        junctions: "1"
      - ground: bridge
        line: _vxpyAuqjjc@c@j@
        junctions: "0"
      - line: cwxpyAipjjc@aA?
      - ground: steps
        line: eyxpyAipjjc@iEwL
        junctions: "1"
      - street: Goldmann György tér
        line: o_ypyAa~jjc@aMjN{B`DmAtAsEjF_FtFyEjG
        junctions: 0 1 3 4 5 6
      - street: Műegyetem rakpart
        line: ihzpyAooijc@kBtBsBtCeD`EcCt@gFjF
        junctions: 0 1 2 3 5
  - route: Nagyvárad tér to meerkat
    paths:
      - street: Orczy út
        line: ss{pyAyiclc@Nf@
        junctions: "1"
      - street: Üllői út
        line: cs{pyAqhclc@oAlFc@tBy@~C{DbRmDvPaFbXcGz\yJ|m@oHnXyGvVmStv@[hAy@`D{Nfi@sB`I
        junctions: 0 3 4 5 6 8 9 10 11 12 13 14 15
      - line: y{~pyA_iykc@kXyWeS~w@sIbWoHvOoF^qEtB
        junctions: 0 1 2 3
      - ground: steps
        line: qkaqyAg{vkc@qEvH
        junctions: "1"
      - street: Korányi Sándor utca
        line: craqyAoqvkc@p@~A
        junctions: 0 1
      - street: Üllői út
        line: qpaqyAonvkc@EvIaAt_A
        junctions: 0 2
      - line: yraqyAactkc@y@?
        junctions: 0 1
      - street: Üllői út
        line: staqyAactkc@?vIUd\Mn\_\bwAc@`Bk@hCYnA
        junctions: 0 5
  - route: Astoria to franz-joseph
    paths:
      - street: Múzeum körút
        line: gmyqyAutijc@rL{GnKkFhQwGpCiA
        junctions: 3 4
      - line: g|wqyA_pjjc@ZjCNh@Dj@T~@b@tB
        junctions: 0 1 5
      - street: Múzeum körút
        line: "{xwqyAgcjjc@vCaB"
        junctions: 0 1
      - line: ctwqyAifjjc@x@`FdBvJx@`F
        junctions: "0"
      - street: Reáltanoda utca
        line: imwqyAmlijc@dB`KLtA
        junctions: "2"
  - route: Kálvin tér to mr-beans-teddy
    paths:
      - street: Kecskeméti utca
        line: efqqyAwyjjc@_^xqAgDlL
        junctions: 0 2
      - street: Egyetem tér
        ground: square
        line: mjrqyAoygjc@k@~AuMd`@aFlI
        junctions: 0 3
      - street: Károlyi utca
        line: qasqyA{jfjc@cB~AsLvL{PlR_FvKsXfp@
        junctions: 0 1 3 5
      - street: Ferenciek tere
        line: yduqyAuhcjc@w`@za@wA`BoArAaCjCc@^sBjC_A~@}DtEkB`CmD`F
        junctions: 0 1 2 4 6 8 9 10
      - street: Petőfi Sándor utca
        line: kewqyAqbajc@sB~DkBtF
        junctions: 0 1 2
  - route: II. János Pál pápa tér to miksa-roth
    paths:
      - street: II. János Pál pápa tér
        line: af{qyAwckkc@nFkJ
        junctions: 0 1
      - line: q~zqyAcokkc@kGuDmIaFoRkL_PmJ}MuH_DaC[`Ac@r@oA`AwA^uAKoAu@gAsAq@aCOiA?uATuCaCuAqVmMgMaHyQaKsSaLqJaH
        junctions: 0 1 2 3 4 5 6 8 12 14 17 18 19 20 21 22 23
      - street: Berzsenyi utca
        line: wv`ryAojokc@}bApf@eGtC
        junctions: 0 2
      - street: Rákóczi út
        line: "{bcryAg~mkc@kBaLqEyQeGiD"
        junctions: 0 1 2 3
      - street: Baross tér
        line: _ucryAmcokc@i@wGwAuD
        junctions: 0 1 2
      - street: Rottenbiller utca
        line: ejeryA}bnkc@sd@z_@aJhBaAt@
        junctions: 0 2 3
      - street: Péterfy Sándor utca
        line: "}|fryAa}lkc@aAkCiaAyoC"
        junctions: 0 2
  - route: Forgách utca to russian-warship
    paths:
      - street: Váci út
        line: wcqtyAu_|jc@PVbL`Hxw@bV
        junctions: "3"
      - street: Turbina utca
        line: g}ntyAw~zjc@c@jDwAbM}OltA]vC
        junctions: 0 1 2 3 4
      - street: Dagálysétány utca
        line: _sotyAaqwjc@cB~B}Kj_AyNlnAoAvEaAtDcL`aA}ObxAOjBUtAy@`H
        junctions: 0 2 4 7 9 10
      - street: Népfürdő utca
        line: oxqtyAofmjc@dBt@
        junctions: 0 1
      - line: iuqtyAydmjc@gAtI]tCMt@y@vGThBtDjE~@^
        junctions: 0 4
      - ground: steps
        line: krqtyAi`ljc@j@T
      - line: _qqtyAs_ljc@~LtD
      - ground: steps
        line: _cqtyA}ykjc@\J
      - line: abqtyAqykjc@jLjEp@r@p@jA
        junctions: "3"
      - ground: steps
        line: qqptyAeokjc@gA~A
        junctions: 0 1
      - line: ysptyAelkjc@rG`BlD~@
        junctions: 0 1
      - ground: steps
        line: weptyAcgkjc@rBh@
        junctions: "1"
      - line: cbptyAyekjc@OtDnFbRhElNjElLrDjJxEjHvHlKjDtDdNlNpC~Bdh@nYh@~@~CuBdB_@p@`L
        junctions: 0 10 12 14 15
      - street: Moszkva sétány
        line: "{jltyA}pfjc@|MtGdBvB"
        junctions: "0"
      - line: wxktyAodfjc@nHjL
      - street: Moszkva sétány
        line: goktyAcwejc@xEjF
        junctions: "1"
      - line: mhktyAwoejc@|AiAb@k@b@i@j@_@rBaAbBiA
        junctions: 0 4 5 6
      - ground: steps
        line: c{jtyAczejc@vCkB
        junctions: 0 1
  - route: Rákóczi tér to theodor-herzl
    paths:
      - street: Rákóczi tér
        line: wpvqyAsu_kc@G`CEhB
        junctions: 0 1 2
      - street: Kölcsey utca
        line: eqvqyAgn_kc@OjFM`B
        junctions: 0 1 2
      - street: József körút
        line: crvqyAyc_kc@oC_@
        junctions: 0 1
      - street: Kölcsey utca
        line: svvqyAyd_kc@Dr@TjBnHj_A
        junctions: 0 3
      - street: Békési utca
        line: glvqyAm_}jc@EtF
        junctions: 0 1
      - street: Gutenberg tér
        line: kjwqyAau|jc@yBzY
        junctions: 0 1
      - street: Kőfaragó utca
        line: enwqyAez{jc@iOdaB
        junctions: 0 1
      - street: Gyulai Pál utca
        line: o~wqyA_xxjc@mU`I_~@n[ut@bWcL`F
        junctions: 0 1 2 3 4
      - street: Rákóczi út
        line: wv|qyAgrvjc@tDbS
        junctions: 0 1
      - street: Nagy Diófa utca
        line: aq|qyAc~ujc@{ZnW
        junctions: 0 1
      - street: Dohány utca
        line: sq{qyAqeojc@r@tCTlNLz[]n]UtH}A|i@MjBeDza@k@~Gc@vDaA`JMhB
        junctions: 0 1 6 8 11
      - street: Herzl Tivadar tér
        line: a~{qyAa~hjc@oAlJaAjO
        junctions: 1 2
  - route: Újbuda-központ to yoda
    paths:
      - street: Október huszonharmadika utca
        line: "{mqpyAuxnic@J{@TiB"
        junctions: "2"
      - street: Fehérvári út
        line: ylqpyA{}nic@sD_A]K{DkBmDsAgDkByG_B
        junctions: 0 1 3 4 6
      - street: Október huszonharmadika utca
        line: wlrpyAsloic@TkC
        junctions: 0 1
      - street: Fehérvári út
        line: alrpyA_qoic@iCu@kGkBeLuC{D_AwCi@uA_@yCu@kLuCuKuCc]wGuK_CwHkBaOkE
        junctions: 0 1 3 4 5 6 7 8 9 11 13
      - street: Móricz Zsigmond körtér
        line: wvvpyAs`qic@ef@aLcHo]gAkB
        junctions: 0 3
      - line: iixpyAqoric@iCiA
        junctions: 0 1
      - street: Móricz Zsigmond körtér
        line: smxpyA{qric@iCkA
        junctions: 0 1
      - line: "}qxpyAgtric@sBiA"
        junctions: 0 1
      - street: Móricz Zsigmond körtér
        line: quxpyAqvric@}Ak@{P~B
        junctions: 0 1 2
  - route: Déli pályaudvar to checkered-eared-rabbit
    paths:
      - line: aderyAydehc@O_DEkCDu@
        junctions: 0 1 2
      - street: Krisztina körút
        line: qderyA{oehc@j@_C
      - line: eceryA{sehc@TaG
      - street: Krisztina körút
        line: oberyA}{ehc@FK
        junctions: "1"
      - line: gberyAi|ehc@OiD
        junctions: 0 1
      - street: Kosciuszkó Tádé utca
        line: wberyAsafhc@x@kA
        junctions: 0 1
      - street: Krisztina körút
        line: "}`eryA_dfhc@hHwM"
        junctions: 0 1
      - street: Kosciuszkó Tádé utca
        line: swdryAwrfhc@y@_Bq@kAy@iB]k@
        junctions: 0 1
      - line: w}dryAy|fhc@c@iA[u@
      - street: Kosciuszkó Tádé utca
        line: w_eryAy`ghc@e@k@
        junctions: "1"
      - line: "}`eryAebghc@_AiB"
        junctions: 0 1
      - street: Krisztina körút
        line: "}beryAoeghc@dDaF"
        junctions: 0 1
      - line: w}dryAqlghc@k@mN
        junctions: 0 1
      - street: Krisztina körút
        line: c_eryA_|ghc@fWef@~Jq_@
        junctions: 0 1 2
      - line: "{zcryAwcjhc@|Wu{@kEgm@j@wHgFuG|\\gi@"
        junctions: 0 1 3 4 5
      - street: Mikó utca
        line: gpbryAkkohc@kLo[
        junctions: 0 1
      - street: Attila út
        line: s}bryA{gphc@~@aH`AaH
        junctions: 0 1 2
      - street: Mikó utca
        line: qybryA_zphc@eB_DkBaD
        junctions: 0 1 2
      - street: Attila út
        line: c`cryAadqhc@|AiC
        junctions: 0 1
      - street: Mikó utca
        line: e}bryAkhqhc@sBuDyLoTkB_D
        junctions: 0 3
      - street: Logodi utca
        line: _rcryAqhrhc@xBaE
        junctions: 0 1
      - street: Tábor utca
        line: encryAsnrhc@bEmR|AaH`Tk`AnHmMdNcVzB_ClD_Cj@k@h@i@\aAT_ADiAFu@?u@Gu@Eu@
        junctions: 0 2 5 8 16
      - street: Palota út
        line: wiaryA{iwhc@xB_A
        junctions: 0 1
      - street: Tábor utca
        line: "}earyA{kwhc@MiAM_AMu@O_A"
        junctions: 0 3
      - street: Palota út
        line: wgaryA{swhc@oChA
        junctions: "1"
      - ground: steps
        line: glaryAqqwhc@G_AMwJgAmQaAcTG_A
        junctions: 0 2 3 5
      - street: Palota út
        line: oqaryA{hyhc@NuBh@uBd@kCZuCLkDN_D?aCUkFc@_EiAuEsBmGM_@
        junctions: 0 1
      - street: Szent György utca
        line: "{taryAge{hc@jBiA"
        junctions: "1"
      - street: Palota út
        line: oqaryAqg{hc@mAuE
        junctions: 0 1
  - route: Rákóczi tér to meerkat
    paths:
      - line: _evqyAan`kc@vA_@
        junctions: 0 1
      - street: Rákóczi tér
        line: gbvqyAao`kc@gF}h@
        junctions: 0 1
      - street: Rákóczi tér
        ground: square
        line: oivqyA_yakc@vJuD`F_AOoW
        junctions: 0 2 3
  - route: Göncz Árpád városközpont to russian-warship
    paths:
      - street: Váci út
        line: "}idtyAezvjc@mpBko@gq@mTiXmIcu@wT"
        junctions: 3 4
      - street: Dagály utca
        line: a}ktyAe`zjc@aAjIsDxZoMveAk@tEqLv_Ay@~FiCbUiL``AsL`eA
        junctions: 0 1 2 3 4 5 6 7 8 9
      - line: gcntyAqfojc@lBj@bGxXnHd\uFpf@
        junctions: 0 1 2 3
      - ground: steps
        line: "{umtyAsfljc@[hB"
      - line: wvmtyAicljc@aA`JaA`K
        junctions: 1 2
      - street: Népfürdő utca
        line: "{zmtyAelkjc@lU`Jf^lL"
        junctions: 0 2
      - street: Róbert Károly körút
        line: eeltyAusjjc@y@jF
        junctions: 0 1
      - street: Népfürdő utca
        line: _gltyAiljjc@`JjE
        junctions: 0 1
      - line: "}{ktyA}ejjc@qGfj@"
        junctions: 0 1
      - street: Róbert Károly körút
        line: odltyAuzhjc@s@zf@y@vJ
        junctions: 0 1
      - line: "}gltyAaggjc@_AvO]jD"
        junctions: "2"
  - route: Lehel tér to dead-squirrel
    paths:
      - street: Victor Hugo utca
        line: s|esyAcjijc@c@~B
        junctions: "0"
      - street: Váci út
        line: w}esyAcfijc@oFiB
        junctions: "1"
      - street: Victor Hugo utca
        line: gefsyAmiijc@FjFeLrs@ePlhAePvhAc@~Cc@`DaHpd@oFn_@k@jD
        junctions: 0 2 3 5 9
      - street: Pannónia utca
        line: whhsyAwd`jc@|D~Bp@^nTxNt\lTxB~AdB~@baA|n@jXbQ
        junctions: 0 5 7 8
      - street: Gergely Győző utca
        line: qkcsyAms|ic@qQj{@
        junctions: 0 1
      - street: Tátra utca
        line: c~csyAawzic@jBhAfAt@x@j@
        junctions: 0 1 3
      - street: Gergely Győző utca
        line: uvcsyAuqzic@oO|p@
        junctions: 0 1
      - street: Hollán Ernő utca
        line: egdsyAw_yic@rZlR`C~AnAt@hJ`Gp]lThl@d_@x_@nWhJjG~g@d^dD~B
        junctions: 0 2 5 6 7 8 10
      - street: Szent István körút
        line: os}ryA{etic@uAjG
        junctions: 0 1
      - street: Hollán Ernő utca
        line: ev}ryAo}sic@jBtAnAj@`Ah@
        junctions: 0 1 3
  - route: II. János Pál pápa tér to meerkat
    paths:
      - line: q~zqyAcokkc@rGtD
        junctions: 0 1
      - street: II. János Pál pápa tér
        line: "}uzqyAmikkc@p@j@ZhBlBs@vCHlDjBb@R"
        junctions: 0 2 3 4 6
      - street: Nagy Fuvaros utca
        line: wdzqyAabkkc@b@T`CtAlI`FnbAit@vTmPfAu@rB_Bxi@ga@dBiA`CkB
        junctions: 0 2 3 4 5 7 8 9 10
      - street: Mátyás tér
        line: "}cuqyA_knkc@l_@yZTu@"
        junctions: 0 1 2
      - street: Tavaszmező utca
        line: ybtqyAohokc@|CtBvAjBvCjH
        junctions: 0 3
      - street: Koszorú utca
        line: kvsqyAaxnkc@vx@iu@xJaJzNwMdK_@hl@uB
        junctions: 0 3 4 5
      - street: Baross utca
        line: mgoqyA{lqkc@EhA]vFy@`O
        junctions: 0 2 3
      - street: Szigony utca
        line: kjoqyAwrpkc@fDJvV?p[U|RUzZ_@~EHbg@J
        junctions: 0 2 3 4 5 6 7
      - street: Práter utca
        line: "{qjqyAatpkc@?kA"
        junctions: 0 1
      - street: Szigony utca
        line: "{qjqyAmvpkc@x]_BzDHxQ?nAJzP?f^h@"
        junctions: 0 1 2 4 5 6
      - street: Tömő utca
        line: wfgqyAmwpkc@pHzuA
        junctions: 0 1
  - route: Déli pályaudvar to chief-worm
    paths:
      - line: c_eryA_|ghc@mD_~@uAkEeBgk@
        junctions: 0 3
      - ground: steps
        line: mjeryAsmkhc@oAkB
        junctions: "0"
      - line: "}leryA_qkhc@q@iAwHwKiEaHaAkB"
        junctions: 1 2 3
      - street: Bugát utca
        line: s`fryAollhc@oAiBeBwC
        junctions: 1 2
      - street: Attila út
        line: iffryAqtlhc@NS|CaF
        junctions: 0 2
      - street: Bugát utca
        line: "{`fryAg|lhc@gCaF"
        junctions: "0"
      - street: Bugát utca
        ground: steps
        line: cefryAicmhc@mGaMmF_@kEaI
        junctions: "3"
      - street: Logodi utca
        line: k{fryAm|mhc@zBkD
        junctions: 0 1
      - street: Bugát utca
        ground: steps
        line: owfryAyanhc@yQo\
        junctions: 0 1
      - street: Lovas út
        line: ijgryAi_ohc@j@_At^so@|AkDvAkDnAuDlUiw@jBkFzBaFh@iA
        junctions: 0 9
      - line: aberyAmkshc@MK
        junctions: "0"
      - street: Tóth Árpád sétány
        line: oberyAykshc@k@s@
        junctions: "1"
      - street: Lovas út
        line: "{ceryAmmshc@iEtI}AvE"
        junctions: 0 2
      - street: Tóth Árpád sétány
        line: cmeryA_|rhc@iCaC]Sq@aAL_@Tu@
        junctions: 0 2 3 5
      - street: Szentháromság utca
        line: yreryAmeshc@G?aC_DiOyW
        junctions: 0 3
      - street: Úri utca
        line: mgfryAgcthc@b@u@
        junctions: 0 1
      - street: Szentháromság utca
        line: iffryA}dthc@q@iAU_@M?c@U]_@}AkC
        junctions: 0 1 2 3 5
      - line: _nfryAinthc@UkC
        junctions: "1"
      - street: Szentháromság utca
        line: unfryAurthc@mW{c@MUGSGU
        junctions: 0 2
      - street: Szentháromság tér
        line: ahgryAqyuhc@FUjB_C
        junctions: "2"
      - street: Szentháromság utca
        line: mdgryAg~uhc@yBkG
        junctions: 0 1
  - route: Újbuda-központ to footprint
    paths:
      - street: Október huszonharmadika utca
        line: ylqpyA{}nic@LaBNiB
        junctions: 0 2
      - street: Fehérvári út
        line: "{kqpyAgdoic@bz@lRnAH"
        junctions: 0 1 2
      - street: Baranyai utca
        line: gnopyAopnic@x@aHlI}u@b@kEb@wE`AkH|AwNjBwOlBwOfAmJZ_DTuBvHsq@nFea@TuA~@aJdBcN|AaNdBcNfAaKnAuJMkFGwDjJ_|@s@iA
        junctions: 0 1 2 3 4 5 6 7 8 9 10 12 13 14 15 16 17 18 19 20 21 24
      - street: Budafoki út
        line: aempyAm`{ic@vCk@
        junctions: 0 1
      - street: Baranyai utca
        line: i`mpyAya{ic@NkD
        junctions: 0 1
      - street: Budafoki út
        line: y_mpyAeg{ic@p@S
        junctions: 0 1
      - street: Baranyai utca
        line: g~lpyAyg{ic@GwC
        junctions: 0 1
      - street: Budafoki út
        line: o~lpyAql{ic@j]_HnKuBdIuBp@U\u@L_AnAK~@?d@i@ZUTiA\kB~@aG
        junctions: 0 1 2 6 7 9 10 12 13
      - street: Neumann János utca
        line: i|jpyAmq|ic@r@_Ek@kCc@_Bp@u@x@_C\u@h@kBb@_CxJgk@vTylArBaNnAmLx@aHb@aGtDalAjB}l@`C_w@xCu_AnAq]GiCUaE[_Ey@wDkEkKiCaFyEaJ}A_EoAwEgA_Gq@aHGkEGkE?_ATwJ?aD
        junctions: 0 1 2 3 9 12 13 14 16 17 18 19 32 34 35
      - street: Magyar Nobel-díjasok útja
        line: quipyAoynjc@bCi@
        junctions: 0 1
      - street: Neumann János utca
        line: mqipyAyznjc@RwO?ELaJ~@en@
        junctions: 0 2 3
  - route: Dózsa György út to russian-warship
    paths:
      - street: Váci út
        line: cntsyAg_pjc@~@Z
        junctions: "1"
      - street: Dráva utca
        line: cltsyAk~ojc@aHpd@
        junctions: 0 1
      - line: eutsyAyxnjc@eB_@
        junctions: "0"
      - ground: steps
        line: kxtsyAyynjc@uAi@
        junctions: "1"
      - street: Dráva utca
        line: a{tsyAc{njc@aC`JqOlkA
        junctions: 0 1 2
      - street: Visegrádi utca
        line: uousyAscljc@uAk@
        junctions: 0 1
      - street: Dráva utca
        line: krusyA_eljc@k@`E
        junctions: "0"
      - line: wsusyA}~kjc@mRxVeG`JmKvNaA`G
        junctions: 1 2 4
      - street: Hegedűs Gyula utca
        line: "{}vsyAgdjjc@_AUkk@yS"
        junctions: 0 2
      - line: glxsyAwyjjc@_DxVcE`JwE~@
        junctions: 0 2
      - street: Pannónia utca
        line: c~xsyA{tijc@wMuE
        junctions: "1"
  - route: Móricz Zsigmond körtér to footprint
    paths:
      - street: Móricz Zsigmond körtér
        line: "{{xpyAaqqic@pEmVx@aEp@uD"
        junctions: 0 1 2 3
      - street: Karinthy Frigyes út
        line: iixpyAqoric@|K}n@b@kB|AuC`FyV~QkdAvAkFnM}p@pG{\nKql@x@aEnCwO`AaEp@uDhAkFzPu}@\_Ch@aCpH{`@~@_FhAkFb@_AdDyP
        junctions: 0 1 2 5 6 10 11 12 13 16 17 18 19 22
      - line: kctpyAg~`jc@p@i@
        junctions: 0 1
      - street: Karinthy Frigyes út
        line: yatpyAq_ajc@`AuCfAkC
        junctions: 0 1
      - line: o}spyAshajc@r@kAZ_@j@u@
      - street: Bogdánfy Ödön utca
        line: syspyAumajc@|A_BlBiB
        junctions: 1 2
      - street: Karinthy Frigyes út
        line: gsspyA_tajc@ZaB
        junctions: 0 1
      - street: Irinyi József utca
        line: krspyAawajc@aAuEq@uDk@kC
        junctions: 0 1 3
      - street: Feketeházy János út
        line: kwspyAygbjc@c@_E
        junctions: 0 1
      - street: Bogdánfy Ödön utca
        line: oxspyAymbjc@j@Hb@?b@UvCiAdIwClGuBzKiEfFaBjJuDdDuAhH_BvCk@
        junctions: 0 1 6 7 12
      - street: Warga László út
        line: wjqpyAaocjc@?s@Du@?_A~Ck~@j@cPLaGlBmZ
        junctions: 0 2 4 6 7
      - street: Magyar tudósok körútja
        line: i`qpyAkhgjc@tF~@bJRtHSfIu@lDu@p@IfAUjEkAp@SzBaAj@SdDkApEuC|Au@tKaIdB_BrBuBjEuEtA_B`CaDbCkDxGkL~CwHj@kG|CmKnAuElBuItAmGzBkNfAmLb@kFr@wLTwKDwOMkI
        junctions: 0 6 7 11 13 15 16 18 20 21 23 24 31 35
      - street: Magyar Nobel-díjasok útja
        line: silpyAs}mjc@Z?d@KbQuEjSuE
        junctions: 0 3 4
      - street: Gábor Dénes utca
        line: aakpyAkknjc@T~B
        junctions: 0 1
      - street: Magyar Nobel-díjasok útja
        line: k`kpyAkgnjc@lZkHjLuCZ?
        junctions: "0"
      - line: uvipyAmunjc@LHTT
        junctions: "2"
  - route: Dózsa György út to stalins-boots
    paths:
      - street: Dózsa György út
        line: cltsyAk~ojc@bQmYxGmIzIaM~Vge@
        junctions: 0 1 4
  - route: Margaret Island to russian-warship
    paths:
      - line: o`xsyAi}qic@aVeGaMkDiQkF}PuFeRkGuIrp@
        junctions: 1 4 5 6
      - street: Schulek Frigyes sétány
        line: wg{syAupqic@{IaF{DuB}[mM_a@kMmh@cQo[wK{a@yTq_@yY_c@cUeG_FsImNaJcQuFkG}DkDqE_D}CuBqC_AyBkAqCi@cBa@mD_B
        junctions: 0 3 5 7 13 21
      - line: iqetyAsfxic@}AuD
        junctions: "0"
      - street: Schulek Frigyes sétány
        line: gtetyAilxic@sBuA
        junctions: "1"
      - line: "{wetyA_oxic@{\\aOiAaAsIaI}A_BaHuEyEkBkDu@oFi@oAIq@KeDiA}DaCgHaIiJkLsImKaAiAuFkH_FwGk@_A{BuBkBHUjCaAtB_A~@"
        junctions: 0 1 3 4 6 8 9 10 13 14 15 16 17 19 20 21
      - street: Schulek Frigyes sétány
        line: "{njtyA}u{ic@wCt@"
      - line: ssjtyAgt{ic@kB~AiC`C
        junctions: "2"
      - street: Schulek Frigyes sétány
        line: i{jtyAem{ic@iA^kBuAsBuAas@gh@
        junctions: "0"
      - street: Schulek Frigyes sétány
        ground: bridge
        line: uxltyAyz|ic@iOkLc@hC
        junctions: 1 2
  - route: Lehel tér to hanna-szenes
    paths:
      - street: Ferdinánd híd
        line: "}ecsyAuvhjc@jLmNuDuCr_@qh@nAiBnAaDp@i@nWe^"
        junctions: 0 1 2 4 5
      - street: Ferdinánd híd
        ground: bridge
        line: q~`syAg}kjc@Zk@`Yoa@r\{d@v[qe@fU{]
        junctions: "1"
      - street: Ferdinánd híd
        line: _s}ryAmlpjc@tAuBUi@
      - ground: steps
        line: _q}ryAmqpjc@fAkD
      - ground: passage
        line: wn}ryAyvpjc@jJ_A
        junctions: "1"
      - street: Ferdinánd híd
        line: kc}ryAyxpjc@hJmM
        junctions: 0 1
      - street: Podmaniczky utca
        line: ax|ryAggqjc@fAjB
        junctions: 0 1
      - street: Szív utca
        line: yu|ryA{cqjc@v[gg@hl@u~@
        junctions: 0 2
      - street: Andrássy út
        line: ibvryAitzjc@xd@rw@
        junctions: 0 1
      - street: Rózsa utca
        line: o|tryAu{xjc@tDkGfA_B
        junctions: 0 1 2
  - route: Dózsa György út to skala-kope
    paths:
      - street: Váci út
        line: cltsyAk~ojc@rUvHz\vK`q@bTjr@vT~CjAxEtAbXvI`OtEf^jLzBt@fM`Efv@nZ
        junctions: 0 1 2 3 5 7 8 9 10 11 12
      - street: Bulcsú utca
        line: qtjsyA{ukjc@`CmN
        junctions: 0 1
      - street: Váci út
        line: opjsyAieljc@zPjH
        junctions: 0 1
      - street: Bulcsú utca
        line: s~isyA}{kjc@b@uA
        junctions: "0"
      - street: Váci út
        line: o}isyAs~kjc@rItC
      - line: "{risyA}ykjc@rB`E"
        junctions: "1"
      - street: Váci út
        line: goisyA{skjc@~l@lNp]lO
        junctions: "0"
      - ground: steps
        line: ubgsyA_tjjc@dBr@
        junctions: "1"
      - ground: passage
        line: o_gsyAkrjjc@vO`GxBt@
        junctions: 0 2
      - street: Váci út
        line: "}jfsyAshjjc@_AvI"
        junctions: 0 1
  - route: urinal to vilmos-zsigmondy, without steps
    paths:
      - street: Kós Károly sétány
        line: u_esyAcurkc@_FmOcGcRuDuK[aBuDkK_KyYaAaDy@_C
        junctions: 0 1 2 3 5 8
  - route: chief-worm to rubiks-cube, without steps
    paths:
      - street: Bem rakpart
        line: syhryAqkbic@p@_BhHu@
        junctions: 0 2
      - line: wnhryAgpbic@Gu@eB_C
        junctions: 0 1 2
      - street: Sztehlo Gábor rakpart
        line: erhryA}ubic@gARuc@vFgK~AsITeI_BsUhD}c@`Ce_@~B
        junctions: 0 5 6 8
      - line: "}umryAo_bic@HfD"
        junctions: "0"
  - route: dead-squirrel to skala-kope, without steps
    paths:
      - street: Szent István körút
        line: eyyryAaj~ic@zIe\zDmOhEwOrBuFlDmJ
        junctions: 0 3 5
      - street: Nyugati tér
        line: ayxryAq{`jc@r@iBnAaDfCkG
        junctions: 0 1 3
      - street: Teréz körút
        line: upxryAilajc@lBaExEaNbLy\
        junctions: 0 1 3
      - street: Jókai utca
        line: iywryAg_cjc@fAKp@I
        junctions: 0 2
  - route: paddington-and-bear to wind-up-trabant, without steps
    paths:
      - street: Bem rakpart
        line: ov_syAeabic@eBJyBH{BHeBJiEUqEi@sBa@
        junctions: 0 4 6
      - street: Árpád fejedelem útja
        line: au`syA{bbic@wA?
      - ground: passage
        line: yw`syA{bbic@}JTiFJ
      - street: Árpád fejedelem útja
        line: akasyAyabic@q@K]?
        junctions: "2"
  - route: checkered-eared-rabbit to no-compote, without steps
    paths:
      - street: Szent György tér
        ground: square
        line: wr_ryAes~hc@xCtB|OxZ
        junctions: 0 1 2
      - street: Szent György utca
        line: _}~qyAus}hc@pHkKfAkBzUo[jBuC
        junctions: 0 1 3 4
      - street: Hunyadi udvar
        line: "}v}qyAsd_ic@eNeYb]{e@"
        junctions: 0 2
  - route: chief-worm to no-compote, without steps
    paths:
      - street: Öntőház utca
        line: or_ryAe`dic@[uA
        junctions: 0 1
      - street: Lánchíd utca
        line: ks_ryA{bdic@pGuEfPcMfHkFhH_GlDkDnCaD`A_A|YyW
        junctions: 0 1 8
  - route: axe to dirty-fred, without steps
    paths:
      - street: Nádor utca
        line: uwnryAyfric@nMuA
        junctions: 0 1
      - street: Garibaldi utca
        line: einryAoiric@`HdyAdBdc@
        junctions: 0 1 2
      - street: Kossuth Lajos tér
        ground: square
        line: q`nryAmlnic@bErt@fA~CFt@L`CLtB
        junctions: 0 2 5
      - street: Id. Antall József rakpart
        line: awmryAkhlic@r@tCyCR_KjAmPTsP^eB?
        junctions: 0 1 3 4 5 6
  - route: ushanka-returns to pinocchio, without steps
    paths:
      - street: Széchenyi rakpart
        line: ocxryA_{mic@ra@~G
        junctions: 0 1
      - street: Kossuth Lajos tér
        ground: square
        line: "{`wryA_rmic@pE`@L~@xVtChJ~@"
        junctions: 0 1 4
      - street: Kossuth Lajos tér
        ground: square
        line: kiuryAitmic@y@jK]`E
        junctions: 0 2
      - street: Széchenyi rakpart
        line: exmryAyqlic@x@`AlD~@tAHpOuAtPuB`n@uIlk@wJnx@wNbi@mKvA_A|AuBfAuBr@kB
        junctions: 0 5 6 7 8 12 13
  - route: headphones to footprint, without steps
    paths:
      - line: mejpyAub`kc@pJiBhAaIlFqb@[kA
        junctions: 0 4
      - street: Thék Endre utca
        line: _qipyA_vakc@|e@e`@
        junctions: 0 1
      - street: Komor Marcell utca
        line: ajhpyAewbkc@MwOk@}n@
        junctions: 0 1 2
      - street: Lechner Ödön fasor
        line: "{khpyA{wdkc@vA?fAI"
        junctions: 0 1 2
      - street: Komor Marcell utca
        line: "{fhpyAexdkc@EaC"
        junctions: "0"
      - street: Lechner Ödön fasor
        line: aghpyAg|dkc@b@_AfAI
      - street: Komor Marcell utca
        line: uchpyAq~dkc@T~@GtBhAlQdDdc@xGxiAr@|q@GjG
        junctions: 1 7
      - line: e|gpyA}gqjc@UjHk@xQaAvScBp^y@vPk@tEc@jCoA`EoAtBq@~@y@h@s@^y@J_A?iAK
        junctions: "0"
      - street: Neumann János utca
        line: "{whpyAqlmjc@_Ai@iA_Ai@kAk@uAU_BMkB?iB|AmaAx@{g@?_D]wH"
        junctions: "11"
  - route: balloon-dog to franz-joseph, without steps
    paths:
      - street: Belgrád rakpart
        line: gzsqyAw{xic@`A_@rBItFuDjGaF
        junctions: 0 1 2 3 4
      - street: Március 15. tér
        line: odsqyAyiyic@r@`G
        junctions: 0 1
      - street: Belgrád rakpart
        line: "{bsqyAwayic@|HaG`C_BbEaD|A_BrBuExCaBfA_ApXyTbCiBrBuBtMmRny@ykApEaInJaOpe@sn@dDkG"
        junctions: 0 1 3 5 6 7 8 12 13 16
      - street: Havas utca
        line: yxlqyAyo`jc@zB~A~@TlB?
        junctions: 0 3
      - street: Belgrád rakpart
        line: oolqyAcl`jc@fA_BhOySfRyYbQyV
        junctions: 0 1
      - street: Fővám tér
        line: qwjqyAqvbjc@xEaL
        junctions: "1"
  - route: mr-beans-teddy to franz-joseph, without steps
    paths:
      - street: Fővám tér
        ground: square
        line: "{_lqyAoedjc@nHkH\\k@lA`D"
        junctions: 0 2
      - line: _skqyAekdjc@d@H
      - street: Fővám tér
        ground: square
        line: yqkqyA{jdjc@xB_B
        junctions: "1"
      - street: Fővám tér
        line: _nkqyA{mdjc@hCfG
        junctions: "0"
  - route: chief-worm to checkered-eared-rabbit, without steps
    paths:
      - street: Sikló utca
        line: e{~qyAafcic@`RaOxBaCdBiClBuB~LaJhCaAnFs@fHa@xEs@jEkCbi@yW
        junctions: 0 11
  - route: wind-up-trabant to ushanka-returns, without steps
    paths:
      - street: Bem rakpart
        line: cz_syAkiaic@ZvFEhBGtC[`C?bVO~B}Aj@
        junctions: 0 6
      - street: Lipthay utca
        line: _~_syAay_ic@kN^U?UH
      - line: wn`syAww_ic@MT
      - street: Margit körút
        line: eo`syAaw_ic@M^
      - street: Margit híd
        line: so`syAav_ic@Gt@
      - street: Margit körút
        line: "{o`syAkt_ic@UjG"
        junctions: "1"
      - street: Lipthay utca
        line: qp`syA_l_ic@_A_@
        junctions: 0 1
      - street: Jászai Mari tér
        line: iu}ryAayqic@vA^~QjIdDtA
        junctions: 0 2 3
      - street: Balassi Bálint utca
        line: kz|ryA_kqic@~Ct@|h@vKpEK|AInCt@zm@`N
        junctions: 0 4 6
  - route: winnie-the-pooh to dr-bubo, without steps
    paths:
      - street: Liezen-Mayer sétány
        line: ilbsyAip~kc@cL`K
        junctions: "0"
      - line: mybsyAgd~kc@oFwPy@uCaChCsGwOtPmQ
        junctions: "5"
  - route: checkered-eared-rabbit to buda-dog-market, without steps
    paths:
      - street: Palota út
        line: c|aryA}g{hc@mFuC
        junctions: 0 1
      - street: Dísz tér
        line: qcbryAsl{hc@qHkF
        junctions: 0 1
      - street: Hunyadi János út
        line: cmbryA_t{hc@sIaK
        junctions: 0 1
      - street: Színház utca
        line: wwbryAa`|hc@y@`C
        junctions: 0 1
      - street: Hunyadi János út
        line: qybryA_|{hc@dBtDThA
        junctions: "0"
      - line: uubryA_t{hc@?jB
      - street: Dísz tér
        line: uubryAsp{hc@]jBiO`SwHbN{DtH_KnTy@~A
      - street: Tárnok utca
        line: kddryA{gyhc@q@jBkEtIaC`EcJvMgH`IwCtC}F`G}K`HoHjF[?O?uF~B{UvIkBh@
        junctions: 6 11 12 13 14
      - street: Szentháromság tér
        line: ekgryAumvhc@}A^
        junctions: 0 1
      - street: Hess András tér
        line: srhryAsdvhc@g^bTgFjHeU`N
        junctions: 0 3
      - street: Táncsics Mihály utca
        line: iojryAawthc@eDtBaFvCcXvNcEhBaJ`EsBhAmBjAqEHgAjEyEbP_D`LcLff@kBjFkBjE}D`H
        junctions: 0 1 6 8 11 14
      - street: Bécsi kapu tér
        line: k{mryA{mphc@y@h@
        junctions: "1"
      - street: Fiáth János utca
        line: g`oryAo_phc@yE^qJlL}HtH}FvGaMlMaChCq@t@e@j@oOvQqC~CuH`JwHbJ
        junctions: 0 6 7 8 12
      - street: Batthyány utca
        line: "{arryA{zlhc@mD{\\kEoa@vAg~A"
        junctions: 0 3
  - route: checkered-eared-rabbit to mekk-elek, without steps
    paths:
      - street: Fiáth János utca
        line: q}nryAc_phc@eDtC
        junctions: "0"
      - street: Ostrom utca
        line: wboryAmzohc@gD~D}CjFeBjEwCjHqClI_Mzc@c@~Ay@jD
        junctions: 6 7 8
      - street: Szabó Ilonka utca
        line: kjpryAsemhc@h@~A
        junctions: 0 1
      - street: Ostrom utca
        line: aipryAsbmhc@iCjIsDbKuFvNcJxVkGjP}Yz]mD`EkSvU}AtB
        junctions: 0 2 5 8
      - street: Széna tér
        line: "{esryAyshhc@cCvD"
        junctions: "1"
  - route: lisa-simpson to headphones, without steps
    paths:
      - line: gs}pyAazsjc@_DoX
        junctions: 0 1
      - street: Közraktár utca
        line: gx}pyAqstjc@vTmUtKwKnMwLvAuA~JaK~C_DxBaG\kG
        junctions: 0 1 2 3 4 8
      - line: yn{pyAuhwjc@jBtAbJkBjXwLpJuG
        junctions: 0 2 3 4
      - street: Gizella sétány
        line: k{ypyAy_xjc@px@e\zp@cWzr@eX
        junctions: 0 1 2
      - street: Dandár köz
        line: a|tpyAinzjc@kGcX
        junctions: "1"
      - street: Lechner Ödön fasor
        line: mdupyAmg{jc@`HuE
        junctions: 0 1
  - route: swinging-vuk to mekk-elek, without steps
    paths:
      - street: Szent Gellért rakpart
        line: "{kpqyAa`nic@qJvHcEtGsBjF"
        junctions: "0"
      - street: Hegyalja út
        line: eaqqyAgfmic@gA`Gs@`K
        junctions: "2"
      - line: aeqqyAcrlic@iC?}A?
        junctions: 0 1
      - street: Krisztina körút
        line: ilqqyAcrlic@eDtCwC`EoAtBoH`H_IvNwOn\]t@q@rAgAjC_DvHyEjMgFxPmDvM[hAuRrp@Ut@mB`HoAjFoJn^}FnUgFvP{B`HoFlSoMfe@
        junctions: 1 2 6 7 8 13 14 15 16 17 18 24
      - line: _jvqyAmzaic@}AkA_A_A]Ui@_@k@_@sScP
        junctions: 0 1 5 6
      - street: Attila út
        line: egwqyAsrbic@c@tA
        junctions: 0 1
      - line: ihwqyA}obic@gA_AmB_B
        junctions: 0 1 2
      - street: Attila út
        line: _nwqyA}tbic@gKna@oJnTeNx[
        junctions: 0 2 3
      - street: Dózsa György tér
        line: "}txqyAc``ic@oFjKeB`EqLlUuDvHyNnYoAtC"
        junctions: 0 1 5 6
      - street: Attila út
        line: eezqyAin}hc@iAtBaQd[eNvWgFvIoRd\iVd_@my@vlAmBjBsB~A
        junctions: 0 1 2 5 6 7 8 9
      - street: Alagút utca
        line: i|~qyAmyvhc@?tA
        junctions: "0"
      - street: Attila út
        line: i|~qyAwvvhc@[jA}AtBc`@pk@uHlLcEtGaCvDo`AbwAgAt@iC`E
        junctions: 2 5 6 7 8 9
      - street: Attila út
        line: c`cryAadqhc@wA`Cck@j|@yQxXeDtF{Xzc@
        junctions: 0 1 5
      - street: Attila út
        line: iffryAqtlhc@is@veAuFvIcEtGsD`GuKxPsQ`Qge@zc@cb@z]o`@d\oAhAcEtDeUxT
        junctions: 0 4 7 10 12
  - route: mekk-elek to mr-beans-teddy, without steps
    paths:
      - street: Boldog XI. Ince pápa utca
        line: otjryAksthc@k@iC{Ge`@
        junctions: 0 2
      - street: Gimnázium utca
        line: w~jryA{xuhc@[H
        junctions: "0"
      - street: Boldog XI. Ince pápa utca
        line: s_kryAqxuhc@GUuAaH
        junctions: "2"
      - street: Gimnázium utca
        line: qbkryAibvhc@|AaKj@iDDkATuALu@NUh@_A~AuAnC_CpC_CtAaCZiA\aBLuB?uBiEmPMi@k@uB]uBE_B?uBTuAx@uClAuA|AaBfDuC~C_ClFuC\IZK`A_@
        junctions: 0 1 2 17 31
      - street: Hunyadi János út
        line: "}uiryAsuyhc@?jA"
        junctions: 0 1
      - street: Gimnázium utca
        line: "}uiryAgsyhc@ZK`CS"
        junctions: 0 2
      - street: Hunyadi János út
        line: _qiryAgtyhc@?a@?i@Fu@Li@Nk@R_@T_@j@u@x@_AvAu@rDuAr@I`CUx@?
        junctions: 0 8 14
      - street: Eötvös tér
        line: uearyA}{pic@hCiC
        junctions: 0 1
      - street: Széchenyi István tér
        line: kaaryAg`qic@c@uBy@aH}DcQ{DcT}AuF
        junctions: 0 1 2 3 4 5
      - street: Dorottya utca
        line: asaryA}{ric@th@e_@dBkA|`@o\
        junctions: 0 1 3
      - street: Wekerle Sándor utca
        line: gd_ryA_|tic@cBuAkEwKwHmR
        junctions: 0 3
      - street: József nádor tér
        line: ow_ryA{~uic@TkDkBy_@|TkF
        junctions: 0 2
      - street: Harmincad utca
        line: gd_ryAmlwic@[mH
        junctions: "1"
  - route: dead-squirrel to russian-warship, without steps
    paths:
      - street: Jászai Mari tér
        line: qo~ryA{qric@sZmNyE^oAjFkStz@aCtCoC~A
        junctions: 0 2 3 4 6
      - street: Újpesti rakpart
        line: mq`syAqupic@qn@oYk@S
        junctions: 0 1 2
      - street: Katona József utca
        line: kbbsyAupqic@U~@k@~A
        junctions: 0 1 2
  - route: in-vino-veritas to russian-warship, without steps
    paths:
      - line: qehtyAy|aic@c@h@
        junctions: "0"
      - street: Pacsirtamező utca
        line: ufhtyAo{aic@gAIoC?cCIsrBkA
        junctions: 1 3 4
      - street: Perc utca
        line: eeltyAo~aic@k@tA
        junctions: "0"
      - street: Pacsirtamező utca
        line: qfltyAy{aic@gA^}ATmB_BuHu@iJuAcQaEaHuA_Di@}TaEcE_AkB_@cXaG}KuCqB^{B_@
        junctions: 1 6 7 9 11 12 13 15
      - street: Kiscelli utca
        line: iqptyAkacic@b@_Gc@wHoCkC
        junctions: 0 1 3
      - street: Pacsirtamező utca
        line: yuptyAowcic@aM_Dk_@kHqEaAuWkEuH_C{D_B
        junctions: 0 1 3 6
      - street: Szentendrei út
        line: asstyAiudic@cC_AgCkAaA_@{B_A}CuAaF_C
        junctions: 0 1 2 5 6
      - street: Flórián tér
        line: kmttyAkceic@vAmFnA_E`CkHxEcQ
        junctions: 0 4
      - street: Tavasz utca
        line: g}styAilfic@~Geb@`H{a@fAkH
        junctions: 0 2 3
      - street: Polgár utca
        line: "}hstyAw{hic@zBhA"
        junctions: 0 1
      - street: Tavasz utca
        line: aestyAmyhic@jBaKrG{`@jUggBvAaKzBwK
        junctions: 0 5
      - ground: bridge
        line: a|qtyAmhnic@tA_AfFmNj@_B
        junctions: "0"
      - street: Árpád híd
        ground: bridge
        line: wpqtyA{|nic@fAwE~@uEb@uBdLiu@dW{aBpVgaB~QcnA
        junctions: "2"
      - line: _{ktyAyogjc@gD_H
        junctions: "0"
      - ground: bridge
        line: g`ltyAyxgjc@kNwJ
      - line: soltyAqdhjc@_iAux@wC_D}AuDaAaE[kG?kEx@wHb@kJUkCU_A
        junctions: "10"
      - street: Népfürdő utca
        line: ubotyAgykjc@~EtCtDjBnA?`OjHdc@lOpJjDtKtD
        junctions: 0 1 4 7
      - street: Népfürdő utca
        line: "}{ktyA}ejjc@pCtAxBk@nFjB`H~B"
        junctions: 0 3 4
  - route: mekk-elek to pasaret-florists, without steps
    paths:
      - line: mgpryAatdhc@_\rm@wHlNsB~CuRp`@iCtG
        junctions: 0 3
      - street: Krisztina körút
        line: yirryAwfahc@aCjF{IvQ
        junctions: "1"
      - street: Széll Kálmán tér
        line: wxrryAsl`hc@ZjC
        junctions: "1"
      - street: Krisztina körút
        line: "{wrryAgh`hc@uAt@qEtB"
        junctions: 0 2
      - street: Széll Kálmán tér
        line: casryA{b`hc@wAt@oA^cBt@k@Rq@TwAj@gAh@cE~By@`@q@^k@R
        junctions: 0 4 5 6 9 11
  - route: Nyugati pályaudvar to skala-kope, without steps
    paths:
      - street: Váci út
        line: "}jyryAuvajc@`A?xB?"
        junctions: "0"
      - line: aeyryAuvajc@~CaA
      - street: Teréz körút
        line: a`yryAwxajc@jEuCbLmYdIyPdDkH
        junctions: 1 4
  - route: Széll Kálmán Square to mekk-elek, without steps
    paths:
      - street: Vérmező út
        line: sdrryAklfhc@cEaFeIaKuFuGcLmM
      - street: Margit körút
        line: wisryAsvghc@y@_A
        junctions: "1"
      - street: Széna tér
        line: qksryAsxghc@GkA\iC
        junctions: 0 2
  - route: Széchenyi fürdő to urinal, without steps
    paths:
      - street: Kós Károly sétány
        line: acesyAcrrkc@jGnS
        junctions: 0 1
      - line: uzdsyAs}qkc@jBkB
        junctions: 0 1
      - street: Kós Károly sétány
        line: iwdsyA_arkc@i@_C
        junctions: 0 1
  - route: Castle Garden Bazaar to no-compote, without steps
    paths:
      - line: ymzqyAolgic@L~@T`B
        junctions: 0 2
      - street: Ybl Miklós tér
        line: ulzqyAmggic@}Ah@qVjK
        junctions: 0 1
      - street: Öntőház udvar
        line: eg{qyAwyfic@aAJ[kA]_C[uBk@aDMiA
        junctions: 1 2 3 6
  - route: Vienna Gate to buda-dog-market, without steps
    paths:
      - street: Ostrom utca
        line: ghnryAeaphc@wCj@mB^yGjCqChCyBjEgAvDy@tC
        junctions: "7"
      - street: Lotharingiai Károly park
        line: ueoryAieohc@wAu@
        junctions: 0 1
      - street: Ostrom utca
        line: mhoryA_gohc@eD~A_DjGiCvGaCtH_D`L_FnS
        junctions: 0 4 6
      - street: Szabó Ilonka utca
        line: _gpryAsgmhc@q@kBsNe^
        junctions: 0 1 2
  - route: Nyugati pályaudvar to dead-squirrel, without steps
    paths:
      - street: Nyugati tér
        line: i`yryAshajc@uA`HkBjI{BvK
        junctions: 0 1 2 3
      - street: Szent István körút
        line: gjyryAmh`jc@iThz@}CvLqJz`@k@`C
        junctions: 0 4
      - street: Visegrádi utca
        line: mqzryAmy|ic@x@r@
        junctions: "0"
      - street: Nagy Ignác utca
        line: sozryAyw|ic@r@j@tA~@
        junctions: "2"
  - route: Fisherman's Bastion to chief-worm, without steps
    paths:
      - line: q|hryAakxhc@cCaP
      - street: Hunyadi János út
        line: u`iryAc|xhc@eDhB
      - line: "{eiryAyxxhc@gAiELaD"
      - street: Hunyadi János út
        line: ugiryAedyhc@j@UuDT{DkBgAiCoAaD
        junctions: 1 5
      - street: Gimnázium utca
        line: sviryA}pyhc@ZU
        junctions: "0"
      - street: Hunyadi János út
        line: wuiryAsqyhc@Es@
        junctions: "1"
      - street: Szalag utca
        line: _jeryAqa}hc@_RkE_F_AeZwE
        junctions: 0 1 3
  - route: Nyugati Station to lunar-rover, without steps
    paths:
      - street: Teréz körút
        line: mbwryAgydjc@bNoSpHkK
        junctions: 0 2
      - street: Podmaniczky utca
        line: wivryAczejc@x@~AlDvHvCjG
        junctions: 0 1 2 3
      - street: Teréz körút
        line: w}uryA_eejc@vHmL
        junctions: 0 1
      - street: Podmaniczky utca
        line: _turyAmrejc@zPd[dh@~{@fRx[tUp`@pE`HjB~CvCjFhCtDfFvD
        junctions: 0 1 4 6 7 9
  - route: Déli pályaudvar to mekk-elek, without steps
    paths:
      - line: uaeryAgzdhc@VdByBbQ?tAGtJ
        junctions: 3 4
      - street: Alkotás utca
        line: _eeryAqvchc@uASiCkA
        junctions: "0"
      - street: Krisztina körút
        line: _leryAqychc@aCuAoA_AZkB\uFDaJ_AwH
        junctions: 2 3 6
  - route: Gül Baba's Tomb to wind-up-trabant, without steps
    paths:
      - line: k~csyAuexhc@?jE
      - street: Türbe tér
        line: k~csyAi_xhc@c@`CqJxY
        junctions: "2"
      - street: Turbán utca
        line: akdsyAm`whc@zNkBxGH`CtA`A`BDtDsBtz@E~B
        junctions: 0 7
      - street: Apostol utca
        line: "{ocsyAkxthc@|FjArNtCd\\tE|A~ATjC"
        junctions: 0 1 5
      - street: Ankara utca
        line: owasyAgcthc@zBkBfCiCpEaH
        junctions: 0 3
      - street: Margit utca
        line: yhasyA_tthc@w@aLUyMnJk`AvAwPp@aKFuEFyS?wR
        junctions: 0 1 5 6 8
  - route: Elisabeth Bridge to mr-beans-teddy, without steps
    paths:
      - street: Erzsébet híd
        ground: bridge
        line: wwrqyAegtic@ac@}eBwMqb@kBkHq@kEmBwIaCkOaCwL
        junctions: "4"
      - ground: bridge
        line: a{tqyAijzic@oH{[{BaJ
      - line: mhuqyAgr{ic@gAuE
        junctions: "1"
      - street: Szabad sajtó út
        line: ujuqyA}x{ic@gFcPqC_D
        junctions: 0 2
      - street: Váci utca
        line: ovuqyAao|ic@iCjBoTjN
        junctions: 0 1 2
      - street: Kígyó utca
        line: ipvqyAi|{ic@oAuE
        junctions: 0 1
  - route: Mexikói út to dr-bubo, without steps
    paths:
      - street: Horvát Boldizsár utca
        line: "{vjsyAgfelc@xC`G"
        junctions: 0 1
      - street: Mexikói út
        line: arjsyAe~dlc@lFuInyBkiDdDuFhAkBrIaM`A_B
        junctions: 0 2 4 5 6
      - street: Erzsébet királyné útja
        line: "}{esyAkoklc@bB~B"
        junctions: 0 1
      - line: yxesyAkkklc@EjB
        junctions: "0"
      - street: Mexikói út
        line: _yesyA_hklc@wAtDyEvI
        junctions: "2"
      - street: Erzsébet királyné útja
        ground: passage
        line: qbfsyAqwjlc@jJvNrD`Gb@?b@?d@Kh@?fAJx@R
        junctions: 0 8
      - street: Erzsébet királyné útja
        line: whesyAc_jlc@rGlM`HvMfF`Kx@tAtA~BrGbLzBjE~JxXjIlV|P|i@
        junctions: 0 2 4 5 6 9 10
      - street: Hermina út
        line: ovbsyAo_elc@{BtC
        junctions: "0"
      - street: Erzsébet királyné útja
        line: kzbsyAyzdlc@LhB
      - street: Hermina út
        line: "}ybsyAowdlc@MtA"
        junctions: "1"
      - street: Erzsébet királyné útja
        line: kzbsyAytdlc@nA`B
        junctions: 0 1
      - street: Hermina út
        line: "{wbsyAwqdlc@_IjMuA`CcSd^oRx[mWzb@"
        junctions: 0 2 3 4 5
  - route: Nagyvárad tér to meerkat, without steps
    paths:
      - street: Üllői út
        line: y{~pyA_iykc@{Phr@gKdb@yJda@y@`EwEvRcC`J}FbUgYveAc[lmA
        junctions: 0 1 2 4 5 7 8 9
      - street: Szigony utca
        line: wpbqyAc`okc@cBiA
        junctions: 0 1
  - route: Petőfi Bridge to lisa-simpson, without steps
    paths:
      - street: Petőfi híd
        ground: bridge
        line: cf{pyAi}ojc@}BaGcx@awB{DaI}AaLkLcTiHwOiLo]qCwH
        junctions: 3 4 8
      - street: Boráros tér
        line: qt~pyAubwjc@qJaOeBkAcB_@}AHaAj@q@hA]tA[jBO`H
        junctions: 0 1 9
      - street: Lónyay utca
        line: io_qyA_cwjc@q@t@
        junctions: 0 1
      - street: Boráros tér
        line: mk_qyA}tvjc@rGvPnHnQ
        junctions: "0"
      - street: Közraktár utca
        line: iy~pyAupujc@yEjH
        junctions: "1"
      - street: Boráros tér
        line: c`_qyAigujc@r@t@x@~@
        junctions: 0 1
      - street: Közraktár utca
        line: u|~pyAscujc@x@_@
      - street: Boráros tér
        line: "{z~pyAsdujc@lARhA^"
        junctions: "1"
      - line: cv~pyA_cujc@tAvDzBjFx@~BDHTj@Th@b@tAx@`CN^Zt@j@~@
        junctions: 1 2 4 6 7 8 11
      - street: Közraktár utca
        line: of~pyAmctjc@}K`Mi`@zd@wElI
        junctions: 0 1 2
      - line: o{_qyAaerjc@aFjMm\xV
        junctions: "2"
      - street: Közraktár utca
        line: _`aqyA{~pjc@_IvHyGtKcQdXaMbY
        junctions: 0 1 2 4
      - line: _sbqyAcunjc@yEvOFtBp@jDbCxT~@tD
        junctions: 0 2 5
  - route: Forgách utca to russian-warship, without steps
    paths:
      - street: Dagálysétány utca
        line: _sotyAaqwjc@\tD}Kt_AaOxnAoAtDmM`gA}PzxA
        junctions: 0 2 4 6
      - street: Népfürdő utca
        line: "}qqtyAgsmjc@rSvIzNtF|A~Azj@bR"
        junctions: 0 2 4
      - street: Dagály utca
        line: s~ntyAujljc@_AvGaAtG
        junctions: 0 1 2
  - route: Lehel tér to skala-kope, without steps
    paths:
      - street: Lehel tér
        ground: square
        line: o_gsyAkrjjc@L_AjLtD
        junctions: "0"
      - street: Váci út
        line: uqfsyAunjjc@fATj@UL_@
      - street: Lehel tér
        ground: square
        line: smfsyAuojjc@?iA
      - line: smfsyA_rjjc@Uu@[u@
      - street: Lehel tér
        ground: square
        line: eofsyAkujjc@e@_AuAtB{B_AlDmJyBi@x@aGdDuHtFcLrB_ErB~@vA~@vEvG
        junctions: 1 4 7 8 12
      - street: Lehel tér
        line: "{uesyAqzkjc@tDaHfFkC"
        junctions: 0 1 2
      - street: Lehel utca
        line: "}hesyA_hljc@zWph@`AjB"
        junctions: 0 1 2
      - line: _ndsyAa{jjc@bE_C
        junctions: 0 1
      - street: Lehel utca
        line: "{gdsyAa_kjc@lPnb@|CvHpJbZ"
        junctions: 0 1 2 3
      - street: Teréz körút
        line: "}yxryAoqbjc@vHwL~OoV"
        junctions: 0 1 2
  - route: Göncz Árpád városközpont to russian-warship, without steps
    paths:
      - street: Váci út
        line: "}idtyAezvjc@|Af@lbAx[|{@dYx_@vMh[`LrDtA"
        junctions: 5 6
      - street: Süllő utca
        line: "{c~syAmctjc@gA`Ik@jEuR|fB{I~x@y@tF}AlOoAlN"
        junctions: 0 3 4 5 6 7
      - line: im_tyAoimjc@{Db[k@`F
        junctions: 0 1
      - street: Párkány utca
        line: qt_tyAifljc@_K_B
        junctions: "1"
      - line: q``tyAiiljc@Er@GjAc@`F
        junctions: 0 3
      - street: Párkány utca
        line: cb`tyAg~kjc@iQkF
        junctions: 0 1
      - street: Vizafogó sétány
        line: mt`tyAseljc@wAjM
        junctions: 0 1
      - street: Párkány utca
        line: ew`tyAgwkjc@yBi@gDkA
        junctions: 0 2
      - street: Vizafogó sétány
        line: g`atyA}zkjc@gFfb@wCvW{Dz]eB`M
        junctions: 0 1 3 4
  - route: Déli pályaudvar to checkered-eared-rabbit, without steps
    paths:
      - street: Palota út
        line: glaryAqqwhc@kEjDiE`FuFjJkQx\{DlIwHlPk@r@i@`@e@K[_@Uu@?i@Fk@h@s@lBuBdBwCfA_D`CwGtAkFjd@qeB
        junctions: 0 20
  - route: Dózsa György út to russian-warship, without steps
    paths:
      - street: Dráva utca
        line: eutsyAyxnjc@c@tC
        junctions: 0 1
      - line: ivtsyActnjc@yG`C
        junctions: 0 1
  - route: Lehel tér to dead-squirrel, without steps
    paths:
      - street: Lehel tér
        line: "{uesyAqzkjc@y@~BkB`GiCjIuA`IoAjI"
        junctions: 0 5
      - street: Váci út
        line: qdfsyAuojjc@gAvJUtE
        junctions: 0 2
      - street: Victor Hugo utca
        line: ogfsyAg}ijc@h@lJ\jG
        junctions: 0 2
  - route: Déli pályaudvar to no-compote, without steps
    paths:
      - line: gpbryAkkohc@]gf@
        junctions: 0 1
      - street: Mikó utca
        line: eqbryAsrphc@mDuG
        junctions: 0 1
      - street: Attila út
        line: svbryAi{phc@|AkBvCkEnKaNbQcX
        junctions: 0 1 2
      - line: iparyAgmrhc@ZkG
      - street: Attila út
        line: moaryAsurhc@n^}h@dDuE`e@_s@xGaH
        junctions: 1 2 4
      - street: Alagút utca
        line: "{{~qyAicvhc@gA_F_AkE"
        junctions: 0 1 2
      - street: Alagút utca
        line: ux~qyAm|vhc@eIgo@
        junctions: 0 1
      - street: Váralja utca
        line: "{b_ryAulxhc@p@aA"
        junctions: 0 1
      - street: Alagút utca
        line: ia_ryAwnxhc@cBkM
        junctions: "0"
      - ground: passage
        line: md_ryAc}xhc@su@}uG
        junctions: "1"
      - street: Clark Ádám tér
        line: a{`ryAataic@EaB
        junctions: "0"
      - line: g{`ryAcwaic@h@kFx@kD
        junctions: "2"
      - street: Clark Ádám tér
        line: cx`ryA{cbic@uAaL?iB
        junctions: 0 2
  - route: Gellért Hill to yoda, without steps
    paths:
      - street: Citadella sétány
        line: aijqyAyaiic@oAtAy@j@oAh@oAH}ASyB_@Gr@
        junctions: 0 6
      - line: kyjqyAc|hic@GTc@jAc@~@MtAG~A
        junctions: "5"
      - street: Szirtes út
        line: q|jqyAkqhic@Nt@x@tBRtA\hAb@jALhBEvC
        junctions: 0 2 5
      - line: iwjqyAq|gic@GhAU^UTMh@[`@
        junctions: "5"
      - street: Szirtes út
        line: gzjqyAevgic@x@hC~@jBdB~BhE`DjJjGbGtDpHtEhEtC|At@rBjBzBtBrB~CjB`E
        junctions: 0 9 13
      - street: Papp László sétány
        line: cxhqyAexeic@x@_@dXaMhLaIpJcKrBuDrBuI|AaJtDyS
        junctions: 0 6 7
      - line: ktfqyAumhic@j@kHDuENwELo\]aMc@aFq@kCaAuB_A_B}DkD{D_DkB_A}FuAyEUsG^kI~AeIj@gI_@iEkBeIuCmBHyBtAiHbM
        junctions: 2 3 7 8 11 19 23
      - street: Citadella sétány
        line: _`jqyAodkic@rBoSTaIFaN]ix@
        junctions: 0 4
      - line: k|iqyAmknic@pEcTbCaJhJyZhEcMnKcY
        junctions: 0 1 4
      - street: Szabó Dezső sétány
        line: qshqyAuoqic@bBmInAkM\aGp@`H?jHTjH`AbLhE{X
        junctions: 1 3 7 8
      - street: Verejték utca
        line: kbhqyAoaric@zGea@hEo\
        junctions: 0 2
      - line: esgqyAeatic@p@t@TtANt@Dh@
        junctions: "0"
      - street: Verejték utca
        line: gpgqyAyysic@c@nULtC
      - street: Minerva utca
        line: "}pgqyAs~ric@`AhCp@`B"
        junctions: 1 2
      - street: Verejték utca
        line: imgqyAgwric@`Hqf@hCmQ`CwNbCcPtFoZ~EmW
        junctions: 0 2 3 4 5 6
      - line: aifqyAafwic@}AwLMwCZuE`AaJtFo\r@uD
        junctions: 0 5
      - street: Kelenhegyi út
        line: e`fqyAomyic@_K}k@UkD
        junctions: "2"
  - route: Népliget to meerkat, without steps
    paths:
      - street: Üllői út
        line: wrtpyA}bulc@yVnaAkz@dzC{Ifh@eBjGmf@|eB[jAqV~|@oAjE}Rhs@qClKyShv@eGlUaAjEi@tBy@~CeB`HiCvJ{BvIyN|k@sQfm@
        junctions: 2 3 7 8 11 12 15 17 18 19 20
  - route: Margaret Island to dead-squirrel, without steps
    paths:
      - line: o`xsyAi}qic@|KpC|MjC`Ch@fH`CdNjFb@HbL`FpJtCrZ`L`HtB~Et@pLtC|K~@jL~@fMtAvH~@|A^lKtAjGjAjZtIj@JzUjHl\vPdI`ElIvI
        junctions: 2 3 4 5 7 9 16 17 20
      - street: Schulek Frigyes sétány
        line: iensyAu~mic@tMjN
      - line: svmsyAiomic@pJlO
        junctions: "1"
      - street: Schulek Frigyes sétány
        line: akmsyA{~lic@bLtCnx@nYjBj@jLtEvH`Jb@h@lI`FfH~A`OtB
        junctions: 0 1 2 4 5 6 9
      - line: aeisyAo}jic@nAuI
        junctions: 0 1
      - street: Schulek Frigyes sétány
        line: qbisyAehkic@bCk@rBiB
        junctions: "0"
      - line: yzhsyA{lkic@tAaD
      - street: Margitsziget
        line: cxhsyA}qkic@p@uD
        junctions: "1"
      - street: Schulek Frigyes sétány
        line: qvhsyAswkic@pJhB
        junctions: 0 1
      - street: Margitsziget
        line: _khsyAitkic@L_A`A_DtAkD~A_Bx@k@xBi@|AUrB?b@H`AJnAh@p@^fA`B|A~BvA~B|A`C`CtCfD~CjDtB
        junctions: 0 4 9
      - street: Schulek Frigyes sétány
        line: yufsyAqgkic@lD`BxCr@fOjCzUjFhT`F~JtB~E^tD^
        junctions: "5"
      - line: mvcsyAkjjic@p@tB
        junctions: "1"
      - street: Schulek Frigyes sétány
        line: "{tcsyAufjic@fMtBvA^|Aj@tF~DnFjA"
        junctions: 0 4
      - street: Schulek Frigyes sétány
        ground: bridge
        line: wqbsyAgxiic@ja@jI
        junctions: "1"
      - street: Margit híd
        ground: bridge
        line: koasyA{miic@N_B
        junctions: 0 1
      - street: Schulek Frigyes sétány
        ground: bridge
        line: "{nasyA{piic@tAUTIrBhBx@j@x@t@"
        junctions: 0 1 2 3 5
      - street: Margit híd
        ground: bridge
        line: gdasyAokiic@c@tC
        junctions: 0 1
      - street: Schulek Frigyes sétány
        ground: bridge
        line: keasyAyfiic@~@H~A?
        junctions: 0 2
      - ground: bridge
        line: k`asyAofiic@|AH
        junctions: 0 1
  - route: Dózsa György út to skala-kope, without steps
    paths:
      - street: Váci út
        line: qtjsyA{ukjc@jk@lQlDhA|^vK~VvGfM~DfM`ExEhA
        junctions: 0 2 3 5 7
  - route: Citadella to swinging-vuk, without steps
    paths:
      - street: Citadella sétány
        line: owkqyAwcnic@y@pf@wAtu@FtFL~D\vDb@~C`CvM
        junctions: 0 1 7
      - street: Citadella sétány
        line: q{kqyAs}iic@O_BmAaC_B_C[_BUuAc@kFc@mMy@mMk@uF[kB
        junctions: 0 2
      - line: kilqyAu}kic@s@iBkBwDs@jCy@jImAbOsB`J_BtEuAjC
        junctions: 2 8
      - line: qanqyAefkic@cCjDgAjFUlXc@jC
        junctions: 0 3 4
      - street: Bérc utca
        line: winqyAs{iic@y@kCeDkG
        junctions: "0"
      - line: wpnqyAkhjic@gDuCaEUcC`AgFjGeIvK
      - street: Orom utca
        line: sqoqyAqviic@dBj`Ax@zb@`Ab\aKy]yGe[
        junctions: 1 3 5
      - line: m_pqyAeogic@oFza@[wLnAcRc@uHUKUTmI|i@q@TUkAsBed@uFdg@oA?
        junctions: 0 1 10 12
      - street: Antal lépcső
        line: ibqqyAijfic@k@vNk@`D
        junctions: 0 1
      - street: Hegyalja út
        line: aeqqyAoueic@sI~w@cEpm@
        junctions: "2"
      - line: yuqqyA}mbic@gA`C
        junctions: "0"
      - street: Hegyalja út
        line: axqqyA{ibic@y@jFZ`K
        junctions: "2"
      - line: _yqqyAmvaic@wEk@k@I
        junctions: 0 2
      - street: Hegyalja út
        line: carqyAcxaic@L{c@jBqh@~AcVjByUnHu`AzB{YT_HTaGLmIZkMNaJLcQTmNDaL?o\
        junctions: 0 11 12 15
  - route: Mexikói út to stalins-boots, without steps
    paths:
      - street: Erzsébet királyné útja
        line: ovbsyAo_elc@jBjE
        junctions: 0 1
      - street: Zichy Mihály út
        line: csbsyAcydlc@hChBdD`B
        junctions: 0 1 2
      - street: Hermina út
        line: sibsyAwrdlc@`AkB
        junctions: "0"
      - street: Zichy Mihály út
        line: qgbsyAcvdlc@nAI
      - street: Ferencsik János út
        line: aebsyAmvdlc@~@U
        junctions: "1"
      - street: Zichy Mihály út
        line: acbsyAcwdlc@`ChBdB`B`CtA`MjKfYxZvj@fa@~Q`SfF`HjGvK
        junctions: 0 1 2 3 4 6 9
      - street: Lev Tolsztoj sétány
        line: aa~ryAwy`lc@dDjI
        junctions: "0"
      - street: Zichy Mihály út
        line: "{{}ryAko`lc@xExOlDlSjBlNnFn_@`Hfi@xGpg@\\jAp@hBx@~AbE`DhE~C"
        junctions: 3 4 6 10 11
      - street: Olof Palme sétány
        line: cb|ryAstzkc@_AjF
        junctions: 0 1
      - street: Olof Palme sétány
        line: ae|ryA{hzkc@q@`EiCnYcEb\kGn[aClKuD`O}Hfd@oHzc@y@~CaAjEk@~BaCbKmDjLaYtu@_AhB
        junctions: 0 1 4 5 9 10 11 14 15
      - line: ma_syAeeqkc@pJbNzKlPj@u@dD~FzBvFLtAtAjDnAtCpHlR
        junctions: 0 1 2 3 9
