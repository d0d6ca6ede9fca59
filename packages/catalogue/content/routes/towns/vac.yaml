# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - vac-maria-theresa at 47.783579, 19.122246
  - vac-slingshot at 47.779650, 19.126133
  - vac-morzsa-and-hen at 47.782337, 19.132934, seen from 47.782305, 19.132780
stops:
  vac-maria-theresa: 47.783566, 19.122219
  vac-slingshot: 47.779661, 19.126157
  vac-morzsa-and-hen: 47.782306, 19.132778
routes:
  - route: vac-maria-theresa to vac-slingshot
    paths:
      - street: Köztársaság út
        line: "{gnczAuacnc@vGkHtOyPdBiBjf@si@x@s@bIaJ|OcQdFuFbIwH"
        junctions: 0 1 8 9
      - street: Szent János utca
        line: uujczAa{fnc@mA_D
        junctions: 0 1
      - street: Köztársaság út
        line: cxjczAa`gnc@h@u@x@_AvJmJb`@o\bKaJn\yZfA_@r@?lFwE
        junctions: 0 1 2 6 7 8
      - street: Március 15. tér
        ground: square
        line: esgczAi{inc@v@i@hJwIZSx@KrNmN
        junctions: 1 3
  - route: vac-slingshot to vac-morzsa-and-hen
    paths:
      - street: Március 15. tér
        ground: square
        line: ysfczAywjnc@bF_FbWq_@tHaMZ^j@_AU_@rTy\~EcLzDkJuHwNv@kA
        junctions: 7 11
      - street: Széchenyi utca
        line: wndczA{wnnc@q@u@?IaLmPoAkBeFuGuJaM{[qa@kIkLyDwFwAuBuAiBuJyM{D_FoJmMy@iA
        junctions: 0 3 4 5 6 7 8 9 10 11 12 13 15
      - street: Dr. Csányi László körút
        line: cdhczAujsnc@dBaI
        junctions: 0 1
      - street: Széchenyi utca
        line: "}`hczAwtsnc@kBuA_DaCMiAyBuEmDaAy[eh@oAwC_A_Cy@_@kBuAae@oa@iSmOcBaDcAm@"
        junctions: 0 1 2 3 4 6 7 8 10 12
  - route: vac-maria-theresa to vac-morzsa-and-hen
    paths:
      - street: Szent János utca
        line: yvjczAwagnc@cb@weA
        junctions: 0 1
      - street: Dr. Csányi László körút
        line: "}ykczAohinc@c@t@"
        junctions: 0 1
      - street: Szent János utca
        line: a{kczAyfinc@gAuCoAaD
        junctions: 0 1 2
      - street: Dr. Csányi László körút
        line: y_lczAqpinc@r@kBbIaQtCaHhCkG`Ne\~EmQdf@uxBjG{\tCaPFuC
        junctions: 0 3 4 6 7 8
      - line: o`iczAktqnc@MkB
      - street: Szent István tér
        line: "}`iczAwwqnc@aA_C"
        junctions: "1"
      - street: Dr. Csányi László körút
        line: _ciczAw{qnc@b@uCTkBj@uD
        junctions: 0 1
      - ground: steps
        line: y_iczAoirnc@?k@
      - line: y_iczA{jrnc@aAuI
        junctions: "1"
      - street: Szent István tér
        line: "{aiczAqurnc@cBkB"
        junctions: "0"
      - ground: steps
        line: _eiczA}xrnc@_AkA
        junctions: "1"
      - line: _giczAi{rnc@jDuJ
        junctions: 0 1
      - street: Dr. Csányi László körút
        line: saiczA_gsnc@pIyS
        junctions: 0 1
      - street: Széchenyi utca
        line: awhczAy{snc@gAkDeXoa@
        junctions: 0 2
      - street: Galcsek utca
        line: oriczAucunc@p@wDb@iE
        junctions: 0 1 2
  - route: Triumphal Arch to vac-maria-theresa
    paths:
      - street: Köztársaság út
        line: sknczAm}bnc@X[|AkB
        junctions: "2"
  - route: Vác Station to vac-morzsa-and-hen
    paths:
      - line: sglczAw|wnc@tE}Ub@uBdB~@`CtAv@h@r@lLiC`M
        junctions: 2 3 4 5 7
      - street: Széchenyi utca
        line: oykczA{uwnc@JF
        junctions: "0"
  - route: March 15 Square to vac-slingshot
    paths:
      - street: Március 15. tér
        ground: square
        line: eqdczAsjmnc@c@`@
        junctions: "1"
      - street: Kalmárok udvara
        line: irdczAqimnc@k@uB
        junctions: 0 1
  - route: White Friars' Church to vac-slingshot
    paths:
      - street: Március 15. tér
        ground: square
        line: mqbczAabnnc@|AjGb@tBkIjFcG`Em_@vV
        junctions: 2 4 5
      - street: Eszterházy utca
        line: i`dczAyplnc@cB_G
        junctions: 0 1
      - street: Március 15. tér
        ground: square
        line: mcdczAyxlnc@tCwHsFcQyI`I
        junctions: 0 1 2
  - route: Vác Ferry to vac-slingshot
    paths:
      - street: Liszt Ferenc sétány
        line: kjaczAmqhnc@m`@kLaCs@sBU
        junctions: 2 3
      - street: Ady Endre sétány
        line: osbczAcainc@vAkB
        junctions: 0 1
      - street: Eszterházy utca
        line: wpbczAodinc@c@u@U_A
        junctions: 0 1 2
      - street: Ady Endre sétány
        line: qrbczAehinc@]j@
        junctions: 0 1
      - street: Eszterházy utca
        line: osbczAyfinc@w@aEkIo[qGaOoHcSyK{]y@kC
        junctions: 0 2 3 5 6
  - route: Vác Cathedral to vac-slingshot
    paths:
      - street: Konstantin tér
        line: ky_czAi`tnc@_J}PsBaJ?mGb@iD
        junctions: "4"
      - street: Káptalan utca
        line: "{f`czAakunc@uA~@oAh@qG`IgA~@cPxR"
        junctions: 0 1 3 4
      - street: Kossuth tér
        line: _haczA{gtnc@}AtCw@tAmDjJaCvEL^y@tA
        junctions: 2 3 5 6
      - street: Káptalan utca
        line: qwaczAujsnc@c@r@
        junctions: 0 1
      - street: Kossuth tér
        line: uxaczAaisnc@SS
        junctions: "0"
      - street: Káptalan utca
        line: iyaczAuisnc@O^_OlWiPp`@y@tBwC`IcIbT
        junctions: 1 4 5
      - street: Március 15. tér
        ground: square
        line: ykcczAykpnc@UU
        junctions: "1"
      - street: Káptalan utca
        line: olcczAolpnc@ET{Mn[
        junctions: 0 1 2
      - street: Március 15. tér
        ground: square
        line: q{cczAioonc@cNxZ
        junctions: 0 1
      - street: Széchenyi utca
        line: ujdczAosnnc@dBjB
        junctions: 0 1
      - street: Március 15. tér
        ground: square
        line: ogdczAcpnnc@k@~AtAjGgAtD`AjI
        junctions: 0 2 4
  - route: Gombás Stream Bridge to vac-slingshot
    paths:
      - street: Gombás-patak hídja
        ground: bridge
        line: uerbzAcdeoc@iFb@
      - street: Dr. Csányi László körút
        line: _mrbzA_ceoc@aCkAwETqGIoL_@wJkAuCU
        junctions: 1 6
      - street: Zöldfa utca
        line: i~sbzAaieoc@eBbL
        junctions: 0 1
      - street: Diadal tér
        line: oatbzA}{doc@kKd_@mD`N
        junctions: 0 1 2
      - street: Földváry tér
        line: istbzAulcoc@qB_BoAu@
        junctions: 0 2
      - street: Budapesti főút
        line: kytbzAkqcoc@]hBk[ztA}Lzg@oJfe@gOh|@cI|d@gOhv@aLn\mQx^sPf`@wNdb@[h@sBtBqg@nX[Ts@RuXxNkIhEaNlGy@?
        junctions: 0 3 6 10 12 15 17 18
      - street: Múzeum utca
        line: c`}bzAknsnc@UhC
        junctions: "1"
      - street: Budapesti főút
        line: y`}bzAajsnc@aCtAeDjC
        junctions: 0 1 2
      - street: Konstantin tér
        line: aj}bzA_csnc@_AuA
        junctions: 0 1
      - street: Köztársaság út
        line: al}bzAuesnc@}AjCsFvJ{K`RiE`Hq@~Ak@jAi@jAal@jaAU^mDTmV`RoNvHkWvM
        junctions: 0 1 2 3 4 5 6 7 8 9 10 13
      - street: Rév köz
        line: q`bczAabnnc@\tB
        junctions: 0 1
      - street: Március 15. tér
        ground: square
        line: s_bczAk~mnc@y@^}JjF
        junctions: 0 2
  - route: Vác Station to vac-maria-theresa, without steps
    paths:
      - line: sglczAw|wnc@oHj_@U~@uAvEk@~FMvELtEL~B}A`K?`DNtBp@~C
        junctions: "2"
      - street: Naszály út
        line: ivlczAk`unc@|\xYrB`BbBtAnChBxGvF`EtCtDjD
        junctions: 1 2 3 4 5 6 7
      - street: Galcsek utca
        line: qxjczAujsnc@]hA_A`E
        junctions: 0 1 2
      - street: Zrínyi utca
        line: o{jczAibsnc@cElPyBjIsB`IoCvI
        junctions: 0 1 2 3 4
      - street: Sziréna köz
        line: qmkczAuqqnc@j@r@
        junctions: 0 1
      - street: Zrínyi utca
        line: elkczAapqnc@aLz[G^Uh@gCjH
        junctions: 0 4
      - line: m~kczAogpnc@gAsA
        junctions: 0 1
      - street: Zrínyi utca
        line: u`lczAcjpnc@mMn^mHvQkBjFcNnVqG`LU^s_Az`B_MxRcd@~s@aA^
        junctions: 0 2 5 6 7 8 10
      - street: II. Rákóczi Ferenc tér
        line: cjqczAg_hnc@|A~C`AtB
        junctions: 0 1 2
      - street: Zrínyi utca
        line: ceqczAqvgnc@aA~@
        junctions: 0 1
      - street: II. Rákóczi Ferenc tér
        line: egqczAqtgnc@j@`BrF`OnHxSnCtGjD`J|HbRnA_B~@hC
        junctions: 0 1 2 3 4 5 6 7 8
      - street: Füredi Mihály utca
        line: k|oczAmdenc@fA`D
        junctions: 0 1
      - street: II. Rákóczi Ferenc tér
        line: czoczAk_enc@q@t@
        junctions: 0 1
      - street: Füredi Mihály utca
        line: u{oczAu}dnc@h`@veA
        junctions: 0 1
      - street: Dózsa György út
        line: kznczA}vbnc@x@aA
        junctions: 0 1
      - street: Füredi Mihály utca
        line: qxnczA_ybnc@|AjE
        junctions: 0 1
      - street: Köztársaság út
        line: sunczAsrbnc@jBuBlDuDd@m@
        junctions: 0 1
