# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - veszprem-odon-busker at 47.092788, 17.908943, seen from 47.092820, 17.908830
  - a via point at 47.092750, 17.907750
  - veszprem-erno-guard at 47.095151, 17.905515
  - veszprem-leonora at 47.099051, 17.901117
stops:
  veszprem-odon-busker: 47.092821, 17.908828
  veszprem-erno-guard: 47.095187, 17.905544
  veszprem-leonora: 47.099051, 17.901117
legs:
  - paths:
      - street: Kossuth Lajos utca
        ground: steps
        line: idiyxAwdada@fLfN
        junctions: "1"
      - street: Kossuth Lajos utca
        line: awhyxAou`da@aAn\
        junctions: "0"
      - street: Szabadság tér
        line: cyhyxA_x_da@b@vOaATyC~@s@^oCtAuGtBoD`Bc@^qK`H
        junctions: 1 2 5 7 9
      - street: Rákóczi Ferenc utca
        line: "{`jyxAap~ca@yRtLwAjAsEjD"
        junctions: 0 1 3
      - street: Óváros tér
        line: a~jyxAsz}ca@wF`FcChBwAjDgVty@uBhAwAt@oAtA_GjB_D_@
        junctions: 0 1 2 4 5 6 9
      - street: Vár utca
        line: "{ylyxAcg{ca@aIUwC?qCt@cChA_BtBgAjCq@dC?@"
        junctions: "0"
  - paths:
      - street: Vár utca
        line: exmyxAowzca@ABMh@sB`ImBjGe_@`bAuDjHyFlKq@_AcKjJ[UwA_AcCHs@`@yZbUsBaIqKvK
        junctions: 3 7 16
      - ground: steps
        line: opqyxA{ivca@uGa@{\d_@D`Hc@vHG`Gj@`I|DbV\tDDjET`L
        junctions: 0 2 10
      - street: Patak tér
        line: coryxAqurca@aNu@_LiBkEaAiCiB
        junctions: 0 1
      - street: Kollégium utca
        line: "{usyxA}_sca@oDuAyCKgDt@{JtDiPbM_GtE"
        junctions: "6"
      - line: sjuyxAyfrca@Fh@
        junctions: "0"
      - ground: bridge
        line: kjuyxAoerca@TtA
