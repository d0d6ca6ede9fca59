# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - headphones at 47.469900, 19.071124
  - footprint at 47.469740, 19.063913
  - leo-and-fred at 47.465443, 19.063025
stops:
  headphones: 47.469993, 19.071046
  footprint: 47.469814, 19.063920
  leo-and-fred: 47.465444, 19.063022
legs:
  - paths:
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
      - street: Pázmány Péter sétány
        line: g~gpyAa_rjc@cEHuFSuIRyB`C
        junctions: "0"
      - line: qzhpyAuzqjc@s@~@
        junctions: "1"
      - street: Pázmány Péter sétány
        line: e|hpyAuxqjc@c@^_DUgA?uAJmI~@
        junctions: 0 2 3 5
      - street: Neumann János utca
        line: uqipyA_vqjc@x@jCb@hDLjCA|@
        junctions: "0"
  - paths:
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
