# Written by `npm run catalogue -- route`: see docs/editing-walks.md.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - lisa-simpson at 47.484656, 19.059268, seen from 47.484640, 19.059160
  - franz-joseph at 47.486266, 19.055722
  - yoda at 47.483473, 19.053841
  - swinging-vuk at 47.489123, 19.046878
  - ratatouille-rat at 47.490246, 19.047088, seen from 47.490400, 19.046980
stops:
  lisa-simpson: 47.484638, 19.059157
  franz-joseph: 47.486250, 19.055740
  yoda: 47.483475, 19.053796
  swinging-vuk: 47.489130, 19.046882
  ratatouille-rat: 47.490399, 19.046978
legs:
  - paths:
      - street: Salkaházi Sára rakpart
        line: "{lfqyAi|gjc@}P|XyLlR[j@yg@|m@"
      - line: ivhqyAs~djc@LRN`@
        junctions: "1"
      - street: Salkaházi Sára rakpart
        line: kuhqyA}|djc@iArA
      - line: uwhqyAizdjc@MSM_@
        junctions: "1"
      - street: Salkaházi Sára rakpart
        line: qxhqyA}{djc@kZx^wMbP
      - street: Fővám tér
        line: ubjqyA_kcjc@k@uAoA~Ap@tA[^]^}AuDi@j@e@r@q@t@k@t@q@t@`C`G
        junctions: 5 6 7 10 11
      - street: Szabadság híd
        ground: bridge
        line: uljqyAq{bjc@`Zxs@
  - paths:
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
  - paths:
      - street: Szent Gellért tér
        line: eddqyAgm}ic@?tAmD?mD_Cq@hBM^]`A[hAy@jB]t@EROj@S^k@tA]~C[`C
        junctions: 1 2 3 4 5 7 8 13 14 15
      - street: Szent Gellért tér
        ground: square
        line: czdqyAar|ic@wAKuA^mBjA}AtBiC~DkBvCoM`PmDtDgAtCiAj@
        junctions: 0 1 5 6 8 10
      - street: Szent Gellért rakpart
        line: cffqyAyc{ic@}A~@yB~@y@TaM`G_KtCcE^q@HiCjBcCtCySnWiJjJoc@fg@aiAbnAoAtBql@loAePz[gRx`@aA`DaAjE_A~DG^eBjJ
        junctions: 0 2 9
  - paths:
      - street: Szent Gellért rakpart
        line: seoqyAc}oic@i@vCyEvKqCvK
        junctions: "3"
      - line: iroqyA{~nic@gAaBuAiBaAuAqEmIs@sAwEoRcCwPq@_Bc@kAaAiCUk@c@iAc@aA
        junctions: 0 1 2 3 4 5 6 7 8 12 13
      - street: Szent Gellért rakpart
        line: atpqyAuiqic@a[z`@yCtC
        junctions: "0"
