# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - uzhhorod-mykolaichyk at 48.622069, 22.298199
  - uzhhorod-statue-of-liberty at 48.621217, 22.297856
  - uzhhorod-franz-liszt at 48.624201, 22.297312
  - uzhhorod-svejk at 48.621410, 22.297453
  - uzhhorod-kroton-knot at 48.621492, 22.297193
  - uzhhorod-havrylo-hliuk at 48.625797, 22.302832
  - uzhhorod-carpathia at 48.622083, 22.298086
  - uzhhorod-jihlava-hedgehogs at 48.622293, 22.294021
  - uzhhorod-jon-lord at 48.622475, 22.296944
  - uzhhorod-rubiks-cube at 48.621257, 22.297796
  - uzhhorod-little-uzh at 48.625091, 22.298392
  - uzhhorod-michael-strank at 48.625937, 22.296445
  - uzhhorod-bela-bartok at 48.620560, 22.299670
  - uzhhorod-harry-houdini at 48.621356, 22.286929
  - uzhhorod-andy-warhol at 48.625372, 22.296508
  - uzhhorod-mykola-shuhai at 48.620629, 22.303882
  - uzhhorod-csontvary at 48.621237, 22.298118
  - uzhhorod-istvan-laudon at 48.625974, 22.292749
  - uzhhorod-bercsenyi-and-csaky at 48.620900, 22.298636
  - uzhhorod-ferenc-erkel at 48.619536, 22.295789
  - uzhhorod-ferenc-kolcsey at 48.614990, 22.301170
  - uzhhorod-janos-arany at 48.635215, 22.290656
  - uzhhorod-holy-crown at 48.620150, 22.299380
  - uzhhorod-chief-worm at 48.621585, 22.299434
  - uzhhorod-hanukkiah at 48.621544, 22.299479
  - uzhhorod-united-ukraine at 48.624524, 22.295670
  - uzhhorod-hasta-la-vista-lenin at 48.609164, 22.298584
  - uzhhorod-napoleon at 48.595023, 22.314556
  - uzhhorod-meteorite at 48.619794, 22.295586
  - uzhhorod-eiffel-tower at 48.622905, 22.301648
  - uzhhorod-hallom at 48.623759, 22.295034
  - uzhhorod-liberty-bell at 48.625039, 22.296608
  - uzhhorod-al-idrisi at 48.624123, 22.298010
  - uzhhorod-manneken-pis at 48.642426, 22.310458
  - uzhhorod-prince-laborets at 48.621081, 22.305645
  - uzhhorod-swan-lake at 48.622102, 22.286979
  - uzhhorod-mozart at 48.623275, 22.299768
stops:
  uzhhorod-mykolaichyk: 48.622071, 22.298200
  uzhhorod-statue-of-liberty: 48.621207, 22.297866
  uzhhorod-franz-liszt: 48.624210, 22.297361
  uzhhorod-svejk: 48.621470, 22.297496
  uzhhorod-kroton-knot: 48.621551, 22.297235
  uzhhorod-havrylo-hliuk: 48.625816, 22.302826
  uzhhorod-carpathia: 48.622101, 22.298098
  uzhhorod-jihlava-hedgehogs: 48.622390, 22.294060
  uzhhorod-jon-lord: 48.622532, 22.297014
  uzhhorod-rubiks-cube: 48.621255, 22.297803
  uzhhorod-little-uzh: 48.625095, 22.298405
  uzhhorod-michael-strank: 48.625927, 22.296455
  uzhhorod-bela-bartok: 48.620428, 22.299637
  uzhhorod-harry-houdini: 48.621367, 22.286921
  uzhhorod-andy-warhol: 48.625381, 22.296505
  uzhhorod-mykola-shuhai: 48.620621, 22.303876
  uzhhorod-csontvary: 48.621248, 22.298125
  uzhhorod-istvan-laudon: 48.626039, 22.292765
  uzhhorod-bercsenyi-and-csaky: 48.620960, 22.298686
  uzhhorod-ferenc-erkel: 48.619683, 22.295965
  uzhhorod-ferenc-kolcsey: 48.614997, 22.301190
  uzhhorod-janos-arany: 48.635119, 22.290940
  uzhhorod-holy-crown: 48.620226, 22.299497
  uzhhorod-chief-worm: 48.621605, 22.299488
  uzhhorod-hanukkiah: 48.621605, 22.299488
  uzhhorod-united-ukraine: 48.624446, 22.295599
  uzhhorod-hasta-la-vista-lenin: 48.609116, 22.298528
  uzhhorod-meteorite: 48.619847, 22.295652
  uzhhorod-eiffel-tower: 48.622883, 22.301661
  uzhhorod-hallom: 48.623700, 22.295050
  uzhhorod-liberty-bell: 48.624996, 22.296621
  uzhhorod-al-idrisi: 48.624091, 22.298028
  uzhhorod-prince-laborets: 48.621086, 22.305651
  uzhhorod-swan-lake: 48.622139, 22.286953
  uzhhorod-mozart: 48.623278, 22.299764
routes:
  - route: uzhhorod-mykolaichyk to uzhhorod-carpathia
    paths:
      - street: Theatre Square
        ground: square
        line: m~sv{Aod~oi@{@jE
  - route: uzhhorod-statue-of-liberty to uzhhorod-rubiks-cube
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: mhrv{Aso}oi@X~@c@|B
        junctions: "1"
      - ground: steps
        line: whrv{Aui}oi@gAs@
      - street: Sándor Petőfi Square
        ground: square
        line: _krv{Aik}oi@MK
  - route: uzhhorod-svejk to uzhhorod-kroton-knot
    paths:
      - street: Kyivska Quay
        line: "{xrv{Aox|oi@aDhO"
  - route: uzhhorod-ferenc-erkel to uzhhorod-meteorite
    paths:
      - street: Sándor Petőfi Square
        line: eiov{Ayxyoi@mH~PYp@
        junctions: "1"
  - route: uzhhorod-bela-bartok to uzhhorod-holy-crown
    paths:
      - street: Pravoslavna Quay
        line: wwpv{Ai~`pi@[|F`C|@|ADfDsC
        junctions: 1 3 4
      - line: klpv{A{x`pi@f@hB
        junctions: "0"
  - route: uzhhorod-statue-of-liberty to uzhhorod-csontvary
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: mhrv{Aso}oi@u@gCiA~B
        junctions: "1"
      - ground: steps
        line: mlrv{A{o}oi@a@bB
      - street: Sándor Petőfi Square
        ground: square
        line: omrv{Awl}oi@gA{@vCeP
        junctions: "1"
  - route: uzhhorod-andy-warhol to uzhhorod-liberty-bell
    paths:
      - street: Pidhirna Street
        line: imzv{Aqzzoi@@J
      - line: gmzv{Aezzoi@zBhC
      - street: Zhupanatska Square
        line: kizv{A{uzoi@pSwG
        junctions: "1"
      - line: ytyv{As~zoi@MeB
        junctions: "0"
  - route: uzhhorod-statue-of-liberty to uzhhorod-svejk
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: worv{Asn}oi@sCrF
        junctions: "0"
      - street: Kyivska Quay
        line: ktrv{A_g}oi@oCnM
  - route: uzhhorod-franz-liszt to uzhhorod-al-idrisi
    paths:
      - street: Oleksandra Fedyntsia Street
        line: cdxv{Aap|oi@bDgAvBG
        junctions: "2"
      - street: Koriatovycha Square
        line: g{wv{Aqr|oi@l@_UCcEwAaJ
        junctions: "0"
  - route: uzhhorod-statue-of-liberty to uzhhorod-bercsenyi-and-csaky
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: cjrv{A{s}oi@|AaG
        junctions: "0"
      - street: Pravoslavna Quay
        line: egrv{A}{}oi@dM}e@
  - route: uzhhorod-michael-strank to uzhhorod-andy-warhol
    paths:
      - street: Zhupanatska Square
        line: mo{v{Amwzoi@tAxDtNsDnEgEdGoB
        junctions: 1 2 3 4
      - street: Pidhirna Street
        line: knzv{A_a{oi@`@lE
        junctions: "0"
  - route: uzhhorod-carpathia to uzhhorod-jon-lord
    paths:
      - street: Theatre Square
        ground: square
        line: i`tv{Ac~}oi@qDdR
      - ground: steps
        line: "{etv{A}j}oi@_AbC"
      - street: Independence Quay
        line: "{gtv{Ayf}oi@kRlk@"
  - route: uzhhorod-bela-bartok to uzhhorod-bercsenyi-and-csaky
    paths:
      - street: Pravoslavna Quay
        line: sxpv{Akv`pi@oKxMcHlLsDnIgCjI[jA
        junctions: 0 2
  - route: uzhhorod-mykolaichyk to uzhhorod-rubiks-cube
    paths:
      - street: Theatre Square
        ground: square
        line: m~sv{Aod~oi@bAiFh@r@h@t@
        junctions: 1 2
      - street: Pishokhidnyi Bridge
        ground: bridge
        line: uysv{Aoh~oi@bU~NvTvN
      - street: Sándor Petőfi Square
        ground: square
        line: ymrv{Awh}oi@XZf@aCHF
        junctions: "1"
  - route: uzhhorod-franz-liszt to uzhhorod-united-ukraine
    paths:
      - street: Zhupanatska Square
        line: g{wv{Aqr|oi@WnM[xZE`CM|D
        junctions: 0 1 2 3 4
      - street: Poshtova Square
        line: o}wv{Ag~zoi@e@~EqBlKcGlRoGlT
        junctions: 0 3
  - route: uzhhorod-little-uzh to uzhhorod-al-idrisi
    paths:
      - street: Hirchychne Zerno Lane
        line: m{yv{Aiq~oi@NK
      - street: Hirchychne Zerno Lane
        ground: passage
        line: "}zyv{Auq~oi@fBmA"
      - street: Hirchychne Zerno Lane
        line: uwyv{Act~oi@jYiS
      - street: Hirchychne Zerno Lane
        ground: passage
        line: i}xv{Amh_pi@fFwD
      - street: Hirchychne Zerno Lane
        line: avxv{Aen_pi@f@UfD_C
        junctions: "2"
      - street: Koriatovycha Square
        line: qoxv{A{r_pi@|J~b@lDfO^~ANz@
        junctions: 0 1 2
  - route: uzhhorod-mykolaichyk to uzhhorod-chief-worm
    paths:
      - street: Theatre Square
        ground: square
        line: i|sv{Ayk~oi@}NwQxBcGfDeJdEeL|Ha[lAwE
        junctions: 0 1 3 5 6
      - street: Yevhena Fentsyka Sq
        ground: square
        line: spsv{A{aapi@zIbHlCvB
        junctions: 0 1
  - route: uzhhorod-al-idrisi to uzhhorod-mozart
    paths:
      - street: Avhustyna Voloshyna Street
        line: e~wv{As~}oi@`CaBfX}k@l@oFfIsOdJqQ`@s@fB_D
        junctions: 0 2 4 5 7
      - street: Pasazh Ln
        line: uevv{A}_api@eCiE
        junctions: "0"
  - route: uzhhorod-franz-liszt to uzhhorod-andy-warhol
    paths:
      - street: Oleksandra Fedyntsia Street
        line: cdxv{Aap|oi@kDjA
        junctions: "1"
      - line: oixv{Aum|oi@fAnD
        junctions: "0"
      - ground: steps
        line: ggxv{Aeh|oi@RdA
      - street: Zhupanatska Square
        line: sfxv{A_f|oi@R|CqFfJcGlCmGbBeXrDaVrF
        junctions: 1 6
  - route: uzhhorod-eiffel-tower to uzhhorod-mozart
    paths:
      - street: Kapitulna Street
        line: equv{Ay|dpi@hA`HdE`QlMzb@X|@BH
        junctions: 3 4 5
      - street: Avhustyna Voloshyna Street
        line: iytv{Aq{bpi@kA`AmRxVyDlG_FbIwHdN
        junctions: 0 2 3 4 5
  - route: uzhhorod-united-ukraine to uzhhorod-liberty-bell
    paths:
      - street: Poshtova Square
        line: "{rxv{A}ayoi@oChJ"
        junctions: "1"
      - line: kwxv{Asvxoi@wDE
        junctions: "0"
      - street: Poshtova Square
        line: c}xv{Ayvxoi@eBpCmOhMu@n@
        junctions: "2"
      - ground: steps
        line: mryv{Ambxoi@sAmD
        junctions: "1"
      - street: Poshtova Square
        line: auyv{A{gxoi@|GcG
        junctions: "0"
      - ground: steps
        line: clyv{A_pxoi@x@q@
        junctions: "1"
      - line: ijyv{Aqqxoi@uB{KM_B
        junctions: "0"
      - ground: steps
        line: mnyv{Amayoi@s@RGg@
      - line: ipyv{Aabyoi@oBwW~AYs@kL
      - ground: passage
        line: mryv{A_izoi@k@kM
      - line: ysyv{Akwzoi@_@gF
        junctions: "1"
  - route: uzhhorod-mykolaichyk to uzhhorod-mozart
    paths:
      - street: Theatre Square
        ground: square
        line: gltv{Aq~~oi@_ByE
        junctions: "0"
      - street: Pasazh Ln
        ground: passage
        line: gotv{Ake_pi@mDsH
      - street: Pasazh Ln
        line: uttv{A_o_pi@mQo]
      - street: Pasazh Ln
        ground: passage
        line: cguv{Aom`pi@_B_D
      - street: Pasazh Ln
        line: cjuv{Aor`pi@mJqQ
      - street: Pasazh Ln
        ground: passage
        line: quuv{Aaeapi@yBaE
      - street: Pasazh Ln
        line: kyuv{Ackapi@qA_C
        junctions: "1"
  - route: uzhhorod-mykola-shuhai to uzhhorod-prince-laborets
    paths:
      - street: Ivana Olbrakhta Street
        line: ycqv{Aggipi@`@aB
        junctions: "1"
      - ground: steps
        line: wbqv{Aijipi@}Bc@
        junctions: "0"
      - line: ufqv{Amkipi@kUkC
        junctions: "1"
      - street: Zamkova Street
        line: a}qv{Ayoipi@eGsR_O_]
        junctions: 0 2
      - street: Kapitulna Street
        line: gurv{Amakpi@bXcr@
        junctions: 0 1
      - line: c|qv{Aqtlpi@oBaC
        junctions: 0 1
      - street: Kapitulna Street
        line: s_rv{Asxlpi@g@lA
        junctions: "0"
  - route: uzhhorod-jon-lord to uzhhorod-hallom
    paths:
      - street: Independence Quay
        line: g{tv{Akz{oi@Se@u@uAS~@aGbZwG|]
        junctions: 2 3 4 5
      - line: _ouv{Aebzoi@YB
        junctions: 0 1
      - street: Independence Quay
        line: youv{Aabzoi@_CjMkB`K
        junctions: 0 2
      - line: ewuv{Asgyoi@sDu@
        junctions: 0 1
      - street: Independence Quay
        line: y|uv{Aiiyoi@qBnD
        junctions: "0"
      - line: k`vv{Aycyoi@iKrA
      - street: Poshtova Square
        line: ulvv{Aeayoi@KsB
      - line: amvv{Aydyoi@iGVmBF
        junctions: "2"
      - street: Poshtova Square
        line: yxvv{Aycyoi@sAnRyCvQ_CaA
        junctions: 0 1 2
  - route: uzhhorod-franz-liszt to uzhhorod-hallom
    paths:
      - line: o}wv{Ag~zoi@rTxHlOdG
        junctions: 0 1 2
      - street: Poshtova Square
        line: mwvv{Aglzoi@A~@MpX[zK
        junctions: 0 2 3
  - route: uzhhorod-kroton-knot to uzhhorod-jihlava-hedgehogs
    paths:
      - street: Kyivska Quay
        line: "}}rv{Aeh|oi@u[t{A{QbmA{CrZ"
  - route: uzhhorod-jon-lord to uzhhorod-al-idrisi
    paths:
      - street: Korzo Street
        line: q}tv{Ag~{oi@Wk@{IsRiCuFkD{LsEgJmBqDsEoIeLcRyC_FiJkO
        junctions: 0 1 2 3 4 5 6 7 9 10
  - route: uzhhorod-istvan-laudon to uzhhorod-united-ukraine
    paths:
      - street: Ferentsa Rakotsi Street
        line: mv{v{Aypsoi@TgEhByLXeAfC_JvCeHfDuFfBuCpB{Cf_@og@z@kAfJwK`EoA
        junctions: 2 3 6 7 8 9 10 12
      - street: Poshtova Square
        line: ciyv{Asfwoi@fBcInM{d@
        junctions: 0 1 2
  - route: uzhhorod-michael-strank to uzhhorod-istvan-laudon
    paths:
      - street: Zhupanatska Square
        line: wl{v{Asqzoi@gBV
        junctions: 0 1
      - street: Daibozka Street
        line: _p{v{A{pzoi@HvA
        junctions: "0"
      - street: Sobranetska Street
        line: uo{v{Acnzoi@?zA
        junctions: "1"
      - street: Zhupanatska Square
        line: uo{v{Agkzoi@d@rBzBdC
        junctions: 0 1
      - ground: steps
        line: sj{v{Amczoi@d@f@
      - street: Zhupanatska Square
        line: mi{v{Aebzoi@TPhAnA
        junctions: "2"
      - street: Sobranetska Street
        line: mf{v{Ac_zoi@sCzHGNmI~WoKzb@K`@eGfVyBvI
        junctions: 0 1 4 5 6 7
      - street: Klary Labyk St
        line: sn|v{Aytvoi@~\xXfLdMfBdD
        junctions: 0 1 2 3
  - route: uzhhorod-eiffel-tower to uzhhorod-prince-laborets
    paths:
      - street: Kapitulna Street
        line: equv{Ay|dpi@UqA`E_KfDuJz@cGGeF
        junctions: 1 2 5
      - street: Andrii Bachynskyi Square
        line: "}duv{Akffpi@e@e@"
        junctions: 0 1
      - street: Kapitulna Street
        line: cfuv{Aqgfpi@w@}ZzMst@nMgZbHkJbI_HzWuQn\wy@
        junctions: 0 1
  - route: uzhhorod-little-uzh to uzhhorod-eiffel-tower
    paths:
      - street: Koriatovycha Square
        line: qoxv{A{r_pi@I]sLgj@fQgO
        junctions: 0 1 2 3
      - street: Oleksandra Dukhnovycha Street
        line: gkxv{Aioapi@FG|AaBvIwInJeMxd@mz@`I_L`OkJ
        junctions: 0 1 2 6 7
  - route: uzhhorod-mykola-shuhai to uzhhorod-eiffel-tower
    paths:
      - street: Ivana Olbrakhta Street
        line: ycqv{Aggipi@wJbb@
        junctions: "1"
      - street: Avhustyna Voloshyna Street
        line: qoqv{Acdhpi@uChLoGzTuJzTaRzYiAdBaU~]aDtE_G|IcCtD
        junctions: 0 1 4 5 6 7 8 9
      - line: aetv{Auvcpi@c@}@
        junctions: 0 1
      - street: Avhustyna Voloshyna Street
        line: eftv{Asxcpi@aSxY
        junctions: 0 1
  - route: uzhhorod-havrylo-hliuk to uzhhorod-little-uzh
    paths:
      - street: Pidhirna Street
        line: oh{v{Asegpi@T~C
        junctions: "1"
      - line: yg{v{As`gpi@bGkBl@y@
        junctions: 0 1 2
      - street: Volodymyra Hnatyuka Street
        line: g~zv{Ayegpi@b[`a@jBpC
        junctions: 0 1 2
      - street: Oleksandra Fedyntsia Street
        line: w~yv{Ae_fpi@{DpI}ApEc@nAq@hC_BdGsCvMeAvIo@hIMzBSrDc@xH[nRK|JR~ElBrYnDz^tDb\xEb\
        junctions: 0 1 2 8 9 10 12 16 18
      - street: Hirchychne Zerno Lane
        line: "}bzv{Awl~oi@xCqAtA_A"
        junctions: "0"
  - route: uzhhorod-rubiks-cube to uzhhorod-meteorite
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: _mrv{A{g}oi@jB`B
        junctions: 0 1
      - line: sirv{Ayd}oi@CvE
        junctions: "0"
      - ground: steps
        line: wirv{Aa~|oi@@dF
      - line: uirv{A{v|oi@DdD
        junctions: "1"
      - street: Sándor Petőfi Square
        ground: square
        line: oirv{Auq|oi@mBx@
        junctions: 0 1
      - street: Kyivska Quay
        line: "}lrv{A{o|oi@{DdMyDfPyDbRaI``@"
        junctions: 0 2 3 4
      - street: Eduarda Mykhailiantsa Ln
        line: ohsv{Ag|yoi@~BtBhVzMlAvB|OzXrHdIve@vT
        junctions: 0 1 2 3 4 5 6
      - street: Ivana Chendeia St
        line: mipv{Aclwoi@pEkXxCeK
        junctions: 0 2
      - street: Sándor Petőfi Square
        line: a~ov{Auqxoi@rIqR
        junctions: "0"
  - route: uzhhorod-havrylo-hliuk to uzhhorod-al-idrisi
    paths:
      - street: Volodymyra Hnatyuka Street
        line: w~yv{Ae_fpi@fHnJ
        junctions: 0 1
      - street: Oleksandra Fedyntsia Street
        line: ouyv{Ausepi@}AhI
        junctions: 0 1
      - street: Koriatovycha Square
        line: mxyv{Akiepi@IjETvEh@nC`FvVr@pDjBpe@dLxs@
        junctions: 0 3 4 5 6 7
  - route: uzhhorod-mykola-shuhai to uzhhorod-chief-worm
    paths:
      - street: Ivana Olbrakhta Street
        line: wbqv{Aijipi@tA}F
        junctions: 0 1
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
  - route: uzhhorod-chief-worm to uzhhorod-united-ukraine
    paths:
      - street: Theatre Square
        ground: square
        line: gltv{Aq~~oi@cQ`YsEhHkArBoGxK_B|@
        junctions: 0 1 2 3 5
      - street: Theatre Square
        ground: square
        line: omuv{A}z|oi@u@fA
        junctions: "0"
      - ground: passage
        line: eouv{Aux|oi@yDlG
      - line: _uuv{Agp|oi@sWbc@mHbEGpP
        junctions: 2 3
      - street: Poshtova Square
        line: iwvv{Amtzoi@A`EAbA
        junctions: 0 1 2
  - route: uzhhorod-havrylo-hliuk to uzhhorod-michael-strank
    paths:
      - street: Pidhirna Street
        line: oh{v{Asegpi@a@oF
      - street: Volodymyra Hnatyuka Street
        line: qi{v{Acmgpi@r@D
        junctions: "1"
      - line: "}g{v{A}lgpi@j@aA"
        junctions: 0 1
      - street: Volodymyra Hnatyuka Street
        line: qf{v{A_ogpi@{@_AmHwC
        junctions: 0 2
      - street: Pidhirna Street
        line: "{q{v{Awugpi@v@pPj@j`@WzSaCdq@s@dXGvBW|KaAna@PxJl@`I"
        junctions: 0 1 4 5 6 7 10
      - street: Mykoly Hoholia St
        line: gv{v{Aoy`pi@eDxKuCnUsFrr@wDjw@qAjV
        junctions: 0 4 5
      - street: Daibozka Street
        line: ap|v{Ayr{oi@xPjd@
        junctions: 0 1
      - street: Zhupanatska Square
        line: g~{v{Ammzoi@fMmB
        junctions: 0 1
  - route: uzhhorod-ferenc-erkel to uzhhorod-ferenc-kolcsey
    paths:
      - street: Sándor Petőfi Square
        line: eiov{Ayxyoi@|LqYv[iy@~EuLzAoDtK{VxHqO
        junctions: 2 4 5 6
      - street: Mukachivska Street
        line: c~lv{Aii~oi@jD}FhFuIbDgDzGgHjGoFb^_XbFwDzMqKtn@qb@jr@ye@p]wV
        junctions: 0 1 3 4 5 6 7 8 9 10
  - route: uzhhorod-harry-houdini to uzhhorod-meteorite
    paths:
      - line: mrrv{Aqchoi@tAbG
        junctions: "1"
      - street: Bohdana Khmelnytskoho Square
        line: worv{Am{goi@xQcLrN}E
        junctions: 0 2
      - street: Yuriia Stanyntsia Street
        line: imqv{Aoohoi@qFcW
        junctions: 0 1
      - street: Bohdana Khmelnytskoho Square
        line: "{tqv{Asgioi@nAcF^_GI}Fw@sFcAsC_@aAcCaDwAeA"
        junctions: 0 1 7 8
      - street: Ivana Chendeia St
        line: m}qv{Agtjoi@{Ge_@gBqJwBiSe@_KIiSXuC\eDdGyd@bKcu@dO_iAtCkSnAcJ|VegB
        junctions: 0 1 2 5 6 7 8 9 10 11 12 13
  - route: uzhhorod-ferenc-kolcsey to uzhhorod-holy-crown
    paths:
      - street: Robocha Street
        line: "}ejv{Ag}`pi@k@wCiIc`@aGkh@qHyi@a@yC"
        junctions: 0 1 3 4 5
      - street: Ruska Street
        line: idkv{Ac|dpi@q_@|P_d@rY{O`M
        junctions: 0 1 3
      - street: Pravoslavna Quay
        line: wzmv{Aoacpi@UR_kArbA}CjC
        junctions: 0 1 2 3
  - route: uzhhorod-havrylo-hliuk to uzhhorod-prince-laborets
    paths:
      - street: Oleksandra Fedyntsia Street
        line: ouyv{Ausepi@hAyDd@uA~BiHn@oBzFaQ
        junctions: 0 1 4 5
      - line: sdyv{Aa{fpi@rA{@
        junctions: "0"
      - street: Oleksandra Fedyntsia Street
        line: _byv{A}|fpi@|CiHToB
      - line: k|xv{Awigpi@UmC
        junctions: "1"
      - street: Oleksandra Fedyntsia Street
        line: a}xv{Aengpi@jKaWnQ_Z
        junctions: 0 1 2
      - line: e~wv{Agaipi@bAxA
        junctions: "0"
      - ground: steps
        line: a|wv{Am~hpi@rKxTjIaJrI_G
      - street: Zamkovi Skhody Street
        line: mzvv{Au{hpi@|Vd\bQrRnGjF
        junctions: "3"
  - route: uzhhorod-ferenc-kolcsey to uzhhorod-hasta-la-vista-lenin
    paths:
      - street: Mukachivska Street
        line: idfv{Ak_dpi@tc@q[zv@kj@pd@k\
        junctions: 1 2 3
      - street: Stantsiina Street
        line: ebbv{Audgpi@bB`H~@rBzHrHfVjNbc@hU`h@jXpt@t_@bCrBhEfHr@tAxLjUtD~LvTxl@
        junctions: 0 3 5 6 9 10 11 13
      - street: Heorhiia Kirpy Square
        line: "{c{u{A{l`pi@lAjEtBxCvA|@zA`@`B@zAWxAw@"
        junctions: 0 2 7
      - street: Zaliznychna Street
        line: kozu{Aca`pi@m@hG}A`X_@vE
        junctions: 0 1 2 3
  - route: uzhhorod-harry-houdini to uzhhorod-swan-lake
    paths:
      - line: worv{Am{goi@w[bR
        junctions: 0 1
      - street: Slovianska Quay
        line: olsv{Aihgoi@|Jre@fI`]rKvd@~K`e@xMfj@dTd~@xJxd@
        junctions: 0 1 2 3 4 5 6 7
      - line: "{lpv{Aqg~ni@}C~A"
        junctions: 0 1
      - street: Slovianska Quay
        line: yqpv{Aqd~ni@mVueA_VsdAip@qcCgKa`@gAqEsAoG
        junctions: 0 1 3 4 5
  - route: uzhhorod-harry-houdini to uzhhorod-istvan-laudon
    paths:
      - street: Slovianska Quay
        line: olsv{Aihgoi@uCeb@
        junctions: 0 1
      - street: Bohdana Khmelnytskoho Square
        line: eqsv{Aokhoi@cIlCoD`C
        junctions: 0 1
      - street: Tomáš Masaryk Bridge
        ground: bridge
        line: y`tv{A_choi@sl@j`@kl@d`@
      - street: Zakhysnykiv Ukrainy Sq
        line: y{vv{Am`foi@EBqAz@
        junctions: 1 2
      - street: Independence Quay
        line: q~vv{Am~eoi@i@cCqFw[s@oF_Fk^wE__@sDwc@kBu]McFk@aYWwq@
        junctions: 0 2 3 4 5 6 7 9 10
      - line: kbxv{Aq}moi@_@?
        junctions: 0 1
      - street: Independence Quay
        line: kcxv{Aq}moi@Xqa@f@mN
        junctions: 0 1 2
      - street: Yuliia Stavrovskoho-Popradova Street
        line: iaxv{Aqoooi@qCCyB@o]AgB?
        junctions: 0 1 3 4
      - street: Oleksandra Dovzhenka Street
        line: mkyv{Auoooi@?eHAsP?{K@mH@cP@qR
        junctions: 0 1 2 3 4 5 6
      - street: Brothers Braschaikiv Street
        line: ikyv{Aoeroi@yXAaA?kKAc^AwD?
        junctions: 0 1 2 3 4 5
      - street: Ferentsa Rakotsi Street
        line: mx{v{Aueroi@B{Xz@gP
        junctions: 0 1
  - route: uzhhorod-harry-houdini to uzhhorod-hallom
    paths:
      - street: Independence Quay
        line: kbxv{Aq}moi@Zsa@l@mNdEif@bF{c@tHuj@rDcU
        junctions: 0 1 2 3 4 5 6
      - line: mcwv{As}soi@]Q
        junctions: 0 1
      - street: Independence Quay
        line: kdwv{Ae~soi@jHkb@vRsdAf@yC
        junctions: 0 1 2 3
      - street: Poshtova Square
        ground: square
        line: _fvv{A_lwoi@m@_@cTgM
        junctions: 0 1 2
      - street: Poshtova Square
        line: q|vv{Ag{woi@uBiA
        junctions: 0 1
  - route: uzhhorod-jihlava-hedgehogs to uzhhorod-swan-lake
    paths:
      - street: Kyivska Quay
        line: krtv{Awavoi@yLbmAkInzAyBtgB`H~eAxMjqA
      - line: ovtv{Aavhoi@pk@|oCfd@rsA
        junctions: "2"
      - street: Slovianska Quay
        line: udrv{Aopaoi@nSr^
        junctions: "0"
      - line: epqv{A{p`oi@xDrC
        junctions: "1"
      - street: Slovianska Quay
        line: kjqv{Agl`oi@gUwaAm~@amD
        junctions: 0 2
  - route: uzhhorod-harry-houdini to uzhhorod-liberty-bell
    paths:
      - street: Independence Quay
        line: iaxv{Aqoooi@dEwf@~@_J|CeYNyA
        junctions: 0 1 2 3 4
      - street: skver Labortsia
        line: uswv{Ai_roi@q@W
        junctions: 0 1
      - street: Independence Quay
        line: guwv{Aa`roi@|Es]
        junctions: 0 1
      - street: skver Labortsia
        line: inwv{Au~roi@wAy@_IiD
        junctions: 0 2
      - street: Klary Labyk St
        line: a{wv{Ayesoi@eMiH_E}ByFkBmSqA
        junctions: 0 1 4
      - street: Oleksandra Dovzhenka Street
        line: okyv{A_ysoi@`@g}Ah@kN
        junctions: 0 2
      - line: "{eyv{Awpwoi@iEoI"
        junctions: "0"
      - ground: steps
        line: elyv{Ag{woi@qCuG
        junctions: "1"
  - route: uzhhorod-istvan-laudon to uzhhorod-janos-arany
    paths:
      - street: Ferentsa Rakotsi Street
        line: mx{v{Aueroi@AlU?`]?dX
        junctions: 0 1 2 3
      - street: Yuri Hoida Street
        line: ox{v{A_xooi@kMb@sInA_LtDwHxEwN~LeH`K
        junctions: 0 3 6
      - street: Serhiia Kuznieva St
        line: ea~v{Aymnoi@qZ_S
        junctions: 0 1
      - street: Sobranetska Street
        line: w|~v{Ayaooi@dMkt@
        junctions: 0 1
      - street: Koshytska Street
        line: qn~v{Aewpoi@{KmEgM}B
        junctions: 0 1
      - line: ui_w{Aqaqoi@QoI
        junctions: "1"
      - street: Koshytska Street
        line: gj_w{Aalqoi@cR`@kTf@oKdA{FkAyROqDrA
        junctions: 0 1 2 3 6
      - street: Volodymyra Slyvky St
        line: o`bw{Aygqoi@LfNeCnJqFnJsSdg@}DpB}Eh@gRF}D~BcKnX
        junctions: 0 1 3 6 9
      - line: srdw{Awvmoi@ca@iXsE_A}CDkUuH
        junctions: 0 3 4
      - street: Ptashynyi Ln
        line: uvfw{Aq{noi@_GlJqS`KgOhD
        junctions: 0 3
      - street: Vasylia Khudanycha Street
        line: ochw{Aw~moi@uMbd@
        junctions: 0 1
      - street: Volodymyra Slyvky St
        line: erhw{Asyloi@ah@ce@kFkC
        junctions: 0 2
      - line: sbjw{Acdnoi@oX{Sy@mF
        junctions: 0 1
      - street: Teodora Romzhi St
        line: "}}jw{Am`ooi@cHiByT{GoMsIia@iFGE"
        junctions: 1 3
  - route: uzhhorod-michael-strank to uzhhorod-janos-arany
    paths:
      - street: Sobranetska Street
        line: sn|v{Aytvoi@_Ptm@_EtO}Ih]eJ`^eLxi@
        junctions: 0 1 2 3 5
      - street: Koshytska Street
        line: "}h~v{Agmqoi@i`@d@"
        junctions: 0 1
  - route: uzhhorod-harry-houdini to uzhhorod-hasta-la-vista-lenin
    paths:
      - street: Svobody Avenue
        line: krqv{Awnioi@nGyMfHkJdSkJvf@mWhSmKpFwCvJgFhNkHfTeLbEoGd}@ed@|fDsfBvE_EhFi@f`@i_@r`@ke@~NyQdJeLtWq[pPiSzMeUluBywE~HsOfIiL
        junctions: 0 2 3 4 5 6 8 9 10 13 14 16 17 21 24
      - line: i|{u{A{|~oi@pFjDnJnF|IpElBR|Bc@
        junctions: 0 1 2 4 5
      - street: Zaliznychna Street
        line: "}vzu{A}i~oi@dAaN"
        junctions: 0 1
  - route: uzhhorod-mykola-shuhai to uzhhorod-hasta-la-vista-lenin
    paths:
      - street: Ivana Olbrakhta Street
        line: a`qv{Agripi@hRyk@d@eCVuAJ{Kg@eRTwExAyCxPsP`a@ok@fEaJnS}m@zGkTbDgQf@_E
        junctions: 0 2 11 12 14
      - street: Pidhradska Street
        line: ijmv{Aiwqpi@jOfDlIjB
        junctions: 0 1
      - street: 2nd Transport Bridge
        ground: bridge
        line: oolv{Aunqpi@~iAxU
      - street: Akademika Shpenyka Street
        line: odjv{A{wppi@dAX|@VlFxA`RzGbThM`KrIjIpJnVnZtHvJrZdj@jSt^vh@v`AlGxJrE`Hrd@ne@bDlGjBvH
        junctions: 1 2 3 4 7 8 10 11 13 14 17
  - route: Holy Cross Cathedral to uzhhorod-eiffel-tower
    paths:
      - street: Andrii Bachynskyi Square
        line: "}xuv{Aq{epi@lGpItCrD"
        junctions: 1 2
  - route: Uzhhorod Castle to uzhhorod-prince-laborets
    paths:
      - line: oesv{Ay|npi@pAeD
      - ground: passage
        line: "}bsv{A_bopi@hCoG"
      - ground: bridge
        line: s~rv{Aojopi@lEoHlAqB
        junctions: "1"
      - line: wurv{Aqwopi@xBuCrIfSMxMw@dHwDpSQrJR\Xh@
        junctions: 1 2 4 6 7
      - ground: passage
        line: knrv{Aqmmpi@fCjE
      - ground: bridge
        line: cjrv{Aegmpi@PV|GtK
        junctions: "1"
      - line: s`rv{Awylpi@^b@
        junctions: "1"
  - route: Narodna Square to uzhhorod-istvan-laudon
    paths:
      - line: c`zv{Aaujoi@K{H@yN
        junctions: 1 2
      - street: Narodna Square
        line: m`zv{Awnkoi@sRCuME
        junctions: 0 1 2
      - line: wb{v{Aaokoi@@eE
        junctions: 0 1
      - street: Narodna Square
        line: ub{v{Agukoi@oEBQgC
        junctions: 0 1
      - line: wi{v{Akykoi@eF}H
      - street: Narodna Square
        line: "}p{v{Aicloi@?qFiF@"
        junctions: 1 2
      - street: Ferentsa Rakotsi Street
        line: gx{v{Ayjloi@QyMI_HDoTL{~@
        junctions: 0 1 2 3 4
  - route: Uzhhorod Station to uzhhorod-ferenc-kolcsey
    paths:
      - line: oyzu{Aq}dpi@_c@_ZsIeD_c@qKuf@iHsH_C_i@{\}HoHqFsE
        junctions: 6 8
      - street: Karpatskoi Ukrainy St
        line: "}x`v{Asehpi@eLzH"
        junctions: 0 1
      - street: Mukachivska Street
        line: cfav{Aw{gpi@a[`V
        junctions: 0 1
  - route: uzhhorod-statue-of-liberty to uzhhorod-rubiks-cube, without steps
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: sgrv{Asm}oi@tPfPxCvCjA|GeHqFuPqM
        junctions: 0 1 3 4 5
  - route: uzhhorod-franz-liszt to uzhhorod-andy-warhol, without steps
    paths:
      - street: Zhupanatska Square
        line: _|wv{Aad|oi@uE^iB~@
        junctions: 0 2
  - route: uzhhorod-mykola-shuhai to uzhhorod-prince-laborets, without steps
    paths:
      - street: Zamkova Street
        line: qoqv{Acdhpi@eEwOiF}Y
        junctions: 0 2
  - route: uzhhorod-andy-warhol to uzhhorod-istvan-laudon, without steps
    paths:
      - street: Sobranetska Street
        line: a}zv{Agwzoi@{AdIoE|L
        junctions: 0 2
  - route: uzhhorod-statue-of-liberty to uzhhorod-meteorite, without steps
    paths:
      - street: Sándor Petőfi Square
        ground: square
        line: wnqv{Aun|oi@yK|@}L}C
        junctions: 0 2
  - route: uzhhorod-jihlava-hedgehogs to uzhhorod-harry-houdini, without steps
    paths:
      - line: kjqv{Agl`oi@b@^
        junctions: 0 1
