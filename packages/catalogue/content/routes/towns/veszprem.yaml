# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - veszprem-erno-guard at 47.095151, 17.905515
  - veszprem-odon-busker at 47.092788, 17.908943, seen from 47.092820, 17.908830
  - veszprem-leonora at 47.099051, 17.901117
stops:
  veszprem-erno-guard: 47.095187, 17.905544
  veszprem-odon-busker: 47.092821, 17.908828
  veszprem-leonora: 47.099051, 17.901117
routes:
  - route: veszprem-erno-guard to veszprem-odon-busker
    paths:
      - street: Vár utca
        line: exmyxAowzca@?Ap@eCfAkC~AuBbCiApCu@vC?`IT
        junctions: "8"
      - street: Óváros tér
        line: "{ylyxAcg{ca@~C^~FkBnAuAvAu@tBiAfVuy@vAkDbCiBvFaF"
        junctions: 0 3 4 5 7 8 9
      - street: Rákóczi Ferenc utca
        line: a~jyxAsz}ca@rEkDvAkAlDiD|DkFbCaG
        junctions: 0 2 5
      - street: Szabadság tér
        line: eejyxAcw~ca@FuAp@uA`FU?iBNwI
        junctions: 0 2 3
      - line: y{iyxAgk_da@TmR?uE
        junctions: "1"
      - ground: steps
        line: c{iyxAke`da@DcK
      - line: "}ziyxAoq`da@?uC?mR"
        junctions: 1 2
      - street: Gizella udvar
        line: "}ziyxAsiada@lBiCpCaEvAuA"
        junctions: 0 2 3
      - street: Kossuth Lajos utca
        line: epiyxAuvada@dJbP
        junctions: 0 1
      - street: Kossuth Lajos utca
        ground: steps
        line: _eiyxAqeada@TX
        junctions: "0"
  - route: veszprem-erno-guard to veszprem-leonora
    paths:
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
  - route: Fire Tower to veszprem-erno-guard
    paths:
      - street: Óváros tér
        ground: square
        line: czlyxAyd{ca@FiA
        junctions: "1"
  - route: Old Town Square to veszprem-erno-guard
    paths:
      - street: Óváros tér
        ground: square
        line: "{jlyxAum|ca@l@hAuD`IoDvHc@tAUhAe@Uy@`IM`A"
        junctions: 4 8
  - route: St Michael's Cathedral to veszprem-erno-guard
    paths:
      - street: Vár utca
        line: mkqyxA{_vca@tFbNjCwHrJwM`KaKfDkDnD_CpCIfDuAtDaH
        junctions: 1 4 9
  - route: St Stephen's Viaduct to veszprem-leonora
    paths:
      - street: Szent István völgyhíd
        line: yfryxA{ehca@jGcC
        junctions: "1"
      - ground: steps
        line: m~qyxA_jhca@Tt@c@`CeEjG{BRiAiC_DaH
        junctions: 0 6
      - street: Veszprémvölgyi utca
        line: gpryxAshhca@~AaIfAaI\wI?uJs@wHeBwHyCkG
        junctions: 0 7
      - ground: steps
        line: usryxAaojca@zBkE
        junctions: "0"
      - street: Veszprémvölgyi utca
        line: yoryxAmujca@eBuI
      - line: _sryxAc`kca@_G{Z}Fc[
        junctions: "2"
      - street: Eszterházy Antal utca
        line: "}bsyxAcxlca@nAkF~CcNhAuJfAmJb@aJNiB?mRcCeUfDuG"
        junctions: 0 2 5 8 9
      - street: Miklós utca
        line: ctryxAmfpca@oImOsBkDgBuA
        junctions: 0 3
      - line: oesyxA}~pca@lBwL
        junctions: "0"
      - street: Miklós utca
        line: absyxAulqca@}AuB
      - street: Szent Katalin sétány
        line: _esyxAkpqca@{EuEiKkHcCh@qCjAUHmD`BgGtC_LtEcHjC
        junctions: 1 4 6 8 9
      - line: keuyxAsiqca@s@wGq@aI
        junctions: 0 1
      - street: Kollégium utca
        line: qhuyxAm|qca@k@J
        junctions: "1"
      - line: "}iuyxAa|qca@FkC?kA"
        junctions: "0"
  - route: Veszprém Zoo to veszprem-leonora
    paths:
      - line: s~hyxA_{cca@yMpDiNjFb@jLFvCnD~@nIhAlDS`DaApCuBhCuBxCkD`CuDjCiAtD_@zB^jCRrG_AjHuC~AkDhCuBk@kG
        junctions: 2 4 20
      - ground: passage
        line: "{dgyxAqfdca@cCaJ"
      - line: _igyxAsqdca@c@uFUaIGkEj@uC?aDc@_CnDkD|LkHrBuBxCkClBaNb@aFuBiAcEKmGuAsZlLcK?eBkBoATqF`NoIlKmG~DuLvEk@^aIjFiHtG
        junctions: 6 7 8 10 11 12 13 15 18 19 24
      - ground: steps
        line: _gjyxAweeca@mBaL
        junctions: "1"
      - line: mjjyxAyreca@kHjEq@j@uBr@yCt@oAIuITeR^}GR{GJqCaBwA?k@IiC~@eBjB
        junctions: 0 4 7 9 11 14
      - street: Kittenberger Kálmán utca
        line: g`myxAkceca@aITqS~C{Gj@eMkFqHaC{J_DeTcRuBkBaAiAeB_AwFoYeBmQk@wEUkGs@aQ_AeV
        junctions: 0 7 10 13 14 15 16
      - ground: bridge
        line: czpyxA{lica@uGt@
        junctions: "0"
      - street: Kittenberger Kálmán utca
        line: ybqyxAekica@vAc\j@is@nA}o@yK}i@}Nip@mJcW
        junctions: "6"
      - street: Eszterházy Antal utca
        line: kdryxA}aqca@wNnZ
        junctions: 0 1
  - route: veszprem-erno-guard to veszprem-leonora, without steps
    paths:
      - street: Vas Gereben utca
        line: yekyxAqs}ca@`A~B~CjKT`FqClRqC`MiAjD}IlNcK`Ly@~@oA`D
        junctions: 0 3 10
      - street: Sziklay János utca
        line: "{dlyxAuqzca@cCbScEbUaAtCoAjCmJ`P]`B?hB"
        junctions: 0 7
      - street: Jókai Mór utca
        line: a`myxA}fxca@gIjEeEjD_D`GuQpj@{BjFgGjJ}D`Fih@hp@aNlUkEjGgGlIwFjHeJvL
        junctions: 0 7 13
      - street: Patak tér
        line: etqyxAa|qca@qKmPwCuCyCuAyCU
        junctions: 0 4
  - route: St Stephen's Viaduct to veszprem-leonora, without steps
    paths:
      - street: Szent István völgyhíd
        line: yfryxA{ehca@{@\
      - street: Szent István völgyhíd
        ground: bridge
        line: uhryxA}dhca@_d@bR
      - street: Szent István völgyhíd
        line: umsyxAyqgca@kRtH{EtCgD`DqC~C
      - street: Pápai út
        line: wqtyxAkyfca@{BjE
        junctions: "1"
      - street: Völgyhíd tér
        line: sutyxA_sfca@iAiB_AkC{@kDUkF
        junctions: 0 4
      - street: Eszterházy Antal utca
        line: o|tyxAmggca@TuFj@aFlg@_tB~K}e@TiAj@uB
        junctions: 0 3 6
  - route: Veszprém Zoo to veszprem-leonora, without steps
    paths:
      - line: ajhyxAa_gca@cXvOyPvK\uGoA~@{JjDwAhAeOvKiF~Be@`G
        junctions: 0 2 6 9
