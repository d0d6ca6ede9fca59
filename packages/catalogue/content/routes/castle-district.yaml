# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - sad-tank at 47.505437, 19.039480
  - rubiks-cube at 47.504768, 19.039665
  - chief-worm at 47.502405, 19.039920
  - a via point at 47.502170, 19.036200
  - a via point at 47.502245, 19.035550
  - a via point at 47.502366, 19.035283
  - a via point at 47.502300, 19.035030
  - a via point at 47.501900, 19.034865
  - a via point at 47.501650, 19.034250
  - a via point at 47.500400, 19.034400
  - a via point at 47.497600, 19.037150
  - checkered-eared-rabbit at 47.497577, 19.038758
  - a via point at 47.495222, 19.041750
  - no-compote at 47.494984, 19.043118
  - a via point at 47.494240, 19.043685
  - a via point at 47.492200, 19.045350
  - ratatouille-rat at 47.490246, 19.047088, seen from 47.490400, 19.046980
stops:
  sad-tank: 47.505439, 19.039528
  rubiks-cube: 47.504746, 19.039668
  chief-worm: 47.502405, 19.039920
  checkered-eared-rabbit: 47.497575, 19.038753
  no-compote: 47.494967, 19.043070
  ratatouille-rat: 47.490399, 19.046978
legs:
  - paths:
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
  - paths:
      - line: sumryAgzaic@DnB
      - ground: steps
        line: mumryAwvaic@O?
      - street: Bem rakpart
        line: "}umryAwvaic@E?"
        junctions: "1"
      - ground: steps
        line: cvmryAwvaic@?H
        junctions: "0"
      - line: cvmryAmvaic@?^
        junctions: "1"
      - street: Bem rakpart
        line: cvmryAmuaic@Z?viAuGj@KxdAoJ
        junctions: 0 2
  - paths:
      - street: Bem rakpart
        line: iciryA_jbic@tHq@
        junctions: "1"
      - street: Halász utca
        line: syhryAqkbic@LtBL~B\jETjD
        junctions: 0 2 3 4
      - street: Bem rakpart
        line: cwhryAcxaic@fFi@
        junctions: 0 1
      - street: Halász utca
        line: "{ohryAmyaic@lFdd@"
        junctions: 0 1
      - street: Fő utca
        line: mhhryAgt`ic@fDiA
        junctions: 0 1
      - street: Halász utca
        line: echryAqv`ic@LrA
        junctions: 0 1
      - street: Fő utca
        line: wbhryA}s`ic@rNiE
        junctions: 0 1
      - street: Ponty utca
        line: csgryAgz`ic@T~BZ~CbEp^fK~_A
        junctions: 0 1 2 3 4
      - street: Ponty utca
        ground: steps
        line: e_gryAup}hc@`Cj|@
        junctions: 0 1
      - street: Donáti utca
        line: c{fryAis{hc@{IaL{DkBuDu@cEJgM~A
        junctions: 0 5
      - street: Toldy Ferenc utca
        line: "}ehryAab|hc@uRvH"
        junctions: 0 1
      - street: Szeder lépcső
        ground: steps
        line: syhryAix{hc@vC|U~C~V
        junctions: 0 2
      - street: Szabó Ilonka utca
        line: "{ohryAkizhc@sBR_Ds@gAU"
        junctions: 0 3
      - line: wzhryAakzhc@G^M~BL~@Ft@
        junctions: 0 1 2 3
      - street: Szeder lépcső
        ground: steps
        line: wzhryAkbzhc@TtD
        junctions: "1"
      - line: azhryAu|yhc@L`A
        junctions: "0"
      - street: Szeder lépcső
        ground: steps
        line: syhryAszyhc@Dv@
      - ground: steps
        line: myhryA{xyhc@?F
        junctions: "1"
      - street: Hunyadi János út
        line: myhryAsxyhc@{F~E]`EFIThA
        junctions: 0 1 2 3 4
      - street: Schulek Frigyes lépcső
        ground: steps
        line: iairyAqiyhc@Lj@Lh@uD~AT`Ab@hCtDiB|@jGxA`K
        junctions: 0 1 2 4 6 8
      - line: "{yhryAklxhc@fA_@"
        junctions: 0 1
      - street: Schulek Frigyes lépcső
        ground: steps
        line: swhryAkmxhc@dGuBdBU
        junctions: 0 2
      - line: glhryAwqxhc@nGtBrC~@|Aj@nA`JjDbWVjBp@tEzBvO
        junctions: 0 3 6 8
      - street: Szentháromság tér
        line: cngryAulvhc@|A_@
        junctions: 0 1
      - street: Tárnok utca
        line: ekgryAumvhc@jBi@zUwItF_CN?Z?nHkF|KaH|FaG
        junctions: 0 1 2 3 8
      - street: Hajadon utca
        line: oieryAgvwhc@fA~C
        junctions: 0 1
      - street: Tárnok utca
        line: ggeryAgqwhc@TYlF{GhOmRdLcS
        junctions: 0 2
      - street: Dísz tér
        line: sadryAobyhc@|HcP`CiBnAkCfAkC`Ai@x@Kj@TjB~@j@Jb@KZIx@_Ax@kAlIcQdD_FlBkCjBuC`A_BdBaC
        junctions: 1 7 8 13 19
      - street: Palota út
        line: qcbryAsl{hc@lFtC
        junctions: 0 1
      - street: Szent György utca
        line: c|aryA}g{hc@fD_C|AiArIaGnTwNhMwHfC_BlIkGJInIcH
        junctions: 0 2 3 4 5 9
      - street: Szent György tér
        line: "}k_ryAsd}hc@kLo_@q@kC"
        junctions: 0 2
      - street: Színház utca
        line: "{z_ryAoi~hc@|AuA"
        junctions: 0 1
      - street: Szent György tér
        ground: square
        line: "}w_ryAel~hc@dD_F`AkFsGyTBAjA]\\kBc@iDaAu@y@RMiAfAk@rBgA"
        junctions: 0 1 2 3
  - paths:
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
      - line: _}zqyAwdeic@gAuDGu@Mu@
        junctions: 0 1
      - street: Sikló utca
        line: "}_{qyAymeic@p@i@"
      - street: Vízhordó lépcső
        ground: steps
        line: k~zqyAcoeic@mC{KkHaZ
        junctions: "2"
      - ground: steps
        line: el{qyAawfic@uATc@?s@I
        junctions: 0 3
      - street: Vízhordó lépcső
        ground: steps
        line: sq{qyAuvfic@c@k@
        junctions: 0 1
      - street: Öntőház udvar
        line: wr{qyAaxfic@\_@p@j@x@Kj@_@b@U
        junctions: 0 4
      - ground: steps
        line: "}k{qyAwyfic@x@_A"
        junctions: "1"
      - street: Öntőház udvar
        line: cj{qyAw{fic@]_C[uBk@aDMiA
        junctions: 0 1 4
      - street: Ybl Miklós tér
        line: wm{qyAyjgic@~[mL
        junctions: 0 1
      - line: wpzqyAgxgic@c@_C
        junctions: 0 1
      - street: Ybl Miklós tér
        line: "{qzqyAg|gic@~VmKbJiE"
        junctions: 0 2
      - line: wnyqyA_ohic@yCwLc@kCUu@SkA
        junctions: 0 1 4
      - street: Ybl Miklós tér
        line: _vyqyAeeiic@sB`ByWfR
        junctions: "0"
  - paths:
      - street: Ybl Miklós tér
        line: mrzqyA{nhic@xWgRrBaBpPuM
        junctions: "2"
      - street: Friedrich Born rakpart
        line: mdyqyA{siic@jOwL
        junctions: "1"
      - street: Várkert rakpart
        line: atxqyAsajic@~v@sm@t^oXjSwOvAgAbn@_f@tAiA
        junctions: 0 5 6
      - street: Szent Gellért rakpart
        line: mssqyAafnic@xXeXtc@{b@
        junctions: "0"
