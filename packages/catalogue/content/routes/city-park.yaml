# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - winnie-the-pooh at 47.507679, 19.078633
  - a via point at 47.511950, 19.079640
  - a via point at 47.514880, 19.077900
  - a via point at 47.516117, 19.081712
  - vilmos-zsigmondy at 47.517695, 19.082479
  - dr-bubo at 47.517375, 19.087522
stops:
  winnie-the-pooh: 47.507781, 19.078532
  vilmos-zsigmondy: 47.517693, 19.082464
  dr-bubo: 47.517382, 19.087479
legs:
  - paths:
      - street: Damjanich utca
        line: issryAgwmkc@uT{n@qLe]aHyR}AuEsi@e}AiQqg@Uk@
        junctions: 1 4 7
      - street: Dózsa György út
        line: e`wryA}gukc@{DjEuF`H{G`I}RbVuAjB}RbUuRlUoFvG_AhAmDtD_D`DqC~CmA~Agc@|g@wBfCgi@`o@mDjEmDjEuYd^qJtLcEvEcSbV
        junctions: 0 1 2 3 9 10 11 12 16 17 19 20 21 22
      - street: Hősök tere
        line: mm_syAytkkc@qCaHoCaHmBkE
        junctions: 0 1 2 3
      - street: Dózsa György út
        line: "}y_syAimlkc@_A~@iCvD"
        junctions: 0 1 2
      - street: Hősök tere
        ground: square
        line: g``syAqelkc@k@h@y@jA
        junctions: 0 1
      - street: Hősök tere
        line: mc`syA{alkc@}CU
        junctions: "1"
      - street: Hősök tere
        ground: square
        line: kh`syAqblkc@aAuAoHlLwCjE
        junctions: 0 1 2 3
      - line: ux`syAmqkkc@iTe_@wHwMwEwIs@kA
        junctions: 0 1 2 3 4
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
        line: qsbsyAg~mkc@s@kCsBi@EkE
        junctions: 0 1 2 3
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
  - paths:
      - line: y~fsyA_mukc@xB]rIwElD_C
        junctions: "3"
      - street: Kós Károly sétány
        line: "}jfsyAuxukc@_AkCmPgg@y@iC{BaI{IyXiJoY_A_CkEwLkBmHsNob@{BaF"
        junctions: 0 3 5 7 8 10 11
      - street: Állatkerti körút
        line: oyhsyAwm{kc@`C_E
        junctions: 0 1
      - street: Hermina út
        line: muhsyAws{kc@zBaInHmMvOcWnHmMr]gm@xBkD
        junctions: 0 1 2 3 5 6
