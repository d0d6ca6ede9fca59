# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - vac-morzsa-and-hen at 47.782337, 19.132934, seen from 47.782305, 19.132780
  - vac-slingshot at 47.779650, 19.126133
  - vac-maria-theresa at 47.783579, 19.122246
stops:
  vac-morzsa-and-hen: 47.782306, 19.132778
  vac-slingshot: 47.779661, 19.126157
  vac-maria-theresa: 47.783566, 19.122219
legs:
  - paths:
      - street: Széchenyi utca
        line: cykczAsuwnc@bAl@bB`DhSlO`e@na@jBtAx@^~@~BnAvCx[dh@lD`AxBtELhA~C`CjBtA
        junctions: 2 4 6 7 8 10 11 12 13 14
      - street: Dr. Csányi László körút
        line: "}`hczAwtsnc@eB`I"
        junctions: 0 1
      - street: Széchenyi utca
        line: cdhczAujsnc@x@hAnJlMzD~EtJxMtAhBvAtBxDvFjIjLz[pa@tJ`MdFtGnAjB`LlP?Hp@t@
        junctions: 0 2 3 4 5 6 7 8 9 10 11 12 15
      - street: Március 15. tér
        ground: square
        line: wndczA{wnnc@w@jAtHvN{DjJ_FbLsTx\T^k@~@[_@uH`McWp_@cF~E
        junctions: 0 4
  - paths:
      - street: Március 15. tér
        ground: square
        line: ysfczAywjnc@sNlNy@J[RiJvIw@h@
        junctions: 2 4
      - street: Köztársaság út
        line: esgczAi{inc@mFvEs@?gA^o\xZcK`Jc`@n\wJlJy@~@i@t@
        junctions: 1 2 3 7 8 9
      - street: Szent János utca
        line: cxjczAa`gnc@lA~C
        junctions: 0 1
      - street: Köztársaság út
        line: uujczAa{fnc@cIvHeFtF}ObQcI`Jy@r@kf@ri@eBhBuOxPwGjH
        junctions: 0 1 8 9
