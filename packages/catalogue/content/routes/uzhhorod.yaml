# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - uzhhorod-svejk at 48.621410, 22.297453
  - uzhhorod-statue-of-liberty at 48.621217, 22.297856
  - uzhhorod-mykolaichyk at 48.622069, 22.298199
  - uzhhorod-jon-lord at 48.622475, 22.296944
  - uzhhorod-franz-liszt at 48.624201, 22.297312
  - uzhhorod-al-idrisi at 48.624123, 22.298010
  - a via point at 48.623275, 22.299600
  - uzhhorod-eiffel-tower at 48.622905, 22.301648
  - uzhhorod-prince-laborets at 48.621081, 22.305645
  - uzhhorod-mykola-shuhai at 48.620629, 22.303882
  - uzhhorod-chief-worm at 48.621585, 22.299434
stops:
  uzhhorod-svejk: 48.621470, 22.297496
  uzhhorod-statue-of-liberty: 48.621207, 22.297866
  uzhhorod-mykolaichyk: 48.622071, 22.298200
  uzhhorod-jon-lord: 48.622532, 22.297014
  uzhhorod-franz-liszt: 48.624210, 22.297361
  uzhhorod-al-idrisi: 48.624091, 22.298028
  uzhhorod-eiffel-tower: 48.622883, 22.301661
  uzhhorod-prince-laborets: 48.621086, 22.305651
  uzhhorod-mykola-shuhai: 48.620621, 22.303876
  uzhhorod-chief-worm: 48.621605, 22.299488
legs:
  - paths:
      - street: Kyivska Quay
        line: "{xrv{Aox|oi@nCoMrCsF"
        junctions: "2"
      - street: Sándor Petőfi Square
        ground: square
        line: worv{Asn}oi@fAz@
        junctions: "0"
      - ground: steps
        line: omrv{Awl}oi@`@cB
      - street: Sándor Petőfi Square
        ground: square
        line: mlrv{A{o}oi@hA_Ct@fC
        junctions: "1"
  - paths:
      - street: Sándor Petőfi Square
        ground: square
        line: mhrv{Aso}oi@X~@c@|B
        junctions: "1"
      - ground: steps
        line: whrv{Aui}oi@gAs@
      - street: Sándor Petőfi Square
        ground: square
        line: _krv{Aik}oi@MKIGg@`CY[
        junctions: "3"
      - street: Pishokhidnyi Bridge
        ground: bridge
        line: ymrv{Awh}oi@wTwNcU_O
      - street: Theatre Square
        ground: square
        line: uysv{Aoh~oi@i@u@i@s@cAhF
        junctions: 1 2
  - paths:
      - street: Theatre Square
        ground: square
        line: m~sv{Aod~oi@{@jEqDdR
      - ground: steps
        line: "{etv{A}j}oi@_AbC"
      - street: Independence Quay
        line: "{gtv{Ayf}oi@kRlk@"
  - paths:
      - street: Independence Quay
        line: g{tv{Akz{oi@Se@u@uA
        junctions: "2"
      - street: Korzo Street
        line: q}tv{Ag~{oi@Wk@{IsRiCuFkD{LsEgJmBqDsEoIeLcRyC_FiJkO
        junctions: 0 1 2 3 4 5 6 7 9 10
      - street: Avhustyna Voloshyna Street
        line: "{`wv{Asn_pi@gX|k@aC`B"
        junctions: 0 2
      - street: Koriatovycha Square
        line: e~wv{As~}oi@^~ANz@vA`JBbEm@~T
        junctions: 0 5
      - street: Oleksandra Fedyntsia Street
        line: g{wv{Aqr|oi@wBFcDfA
        junctions: "0"
  - paths:
      - street: Oleksandra Fedyntsia Street
        line: cdxv{Aap|oi@bDgAvBG
        junctions: "2"
      - street: Koriatovycha Square
        line: g{wv{Aqr|oi@l@_UCcEwAaJ
        junctions: "0"
  - paths:
      - street: Koriatovycha Square
        line: u|wv{Awy}oi@O{@_@_B
        junctions: "2"
      - street: Avhustyna Voloshyna Street
        line: e~wv{As~}oi@`CaBfX}k@l@oFfIsOdJqQ`@s@fB_DvHeN~EcIxDmGlRyVjAaA
        junctions: 0 2 4 5 7 8 9 10 12
      - street: Kapitulna Street
        line: iytv{Aq{bpi@CIY}@mM{b@eEaQiAaH
        junctions: 0 1 2
  - paths:
      - street: Kapitulna Street
        line: equv{Ay|dpi@UqA`E_KfDuJz@cGGeF
        junctions: 1 2 5
      - street: Andrii Bachynskyi Square
        line: "}duv{Akffpi@e@e@"
        junctions: 0 1
      - street: Kapitulna Street
        line: cfuv{Aqgfpi@w@}ZzMst@nMgZbHkJbI_HzWuQn\wy@
        junctions: 0 1
  - paths:
      - street: Kapitulna Street
        line: "{`rv{Aevlpi@f@mA"
        junctions: "1"
      - line: s_rv{Asxlpi@nB`C
        junctions: 0 1
      - street: Kapitulna Street
        line: c|qv{Aqtlpi@cXbr@
        junctions: 0 1
      - street: Zamkova Street
        line: gurv{Amakpi@~N~\dGrR
        junctions: 0 2
      - line: a}qv{Ayoipi@jUjC
        junctions: "0"
      - ground: steps
        line: ufqv{Amkipi@|Bb@
        junctions: "1"
      - street: Ivana Olbrakhta Street
        line: wbqv{Aijipi@a@`B
        junctions: "0"
  - paths:
      - street: Ivana Olbrakhta Street
        line: ycqv{Aggipi@`@aBtA}F
        junctions: 1 2
      - street: Botanichnyi Sad Lane
        line: a`qv{Agripi@fCjFjAjHtGxdAhExJzH`M
        junctions: "0"
      - line: q`pv{Ayafpi@v@~D
        junctions: "1"
      - street: Botanichna Emb.
        line: y~ov{Ay{epi@us@ftAwJnPkDdCgCrKuFdL{BtMsD|K_DvA
        junctions: 0 2 5
      - ground: steps
        line: a_sv{Aux`pi@gAtB
