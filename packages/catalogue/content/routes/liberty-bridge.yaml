# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - lisa-simpson at 47.484656, 19.059268, seen from 47.484640, 19.059160
  - franz-joseph at 47.486266, 19.055722
  - yoda at 47.483473, 19.053841
  - swinging-vuk at 47.489123, 19.046878
  - ratatouille-rat at 47.490246, 19.047088, seen from 47.490400, 19.046980
hasSteps: false
legs:
  - steps:
      - manoeuvre: depart
        text: Head north-west along Salkaházi Sára rakpart
        street: Salkaházi Sára rakpart
        line:
          - 47.484638, 19.059157
          - 47.485160, 19.058409
          - 47.485813, 19.057658
          - 47.485798, 19.057631
          - 47.485835, 19.057589
          - 47.485849, 19.057615
          - 47.486523, 19.056832
          - 47.486545, 19.056875
          - 47.486585, 19.056827
          - 47.486560, 19.056784
          - 47.486589, 19.056752
          - 47.486636, 19.056843
          - 47.486748, 19.056714
          - 47.486683, 19.056585
      - manoeuvre: bridge
        text: Turn left onto the bridge (Szabadság híd)
        street: Szabadság híd
        line:
          - 47.486683, 19.056585
          - 47.486250, 19.055740
    stepsBack:
      - manoeuvre: depart
        text: Head north-east over the bridge (Szabadság híd)
        street: Szabadság híd
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Fővám tér
        street: Fővám tér
        afterMetres: 80
      - manoeuvre: straight
        text: Continue onto Salkaházi Sára rakpart
        street: Salkaházi Sára rakpart
        afterMetres: 130
  - steps:
      - manoeuvre: depart
        text: Head south-west over the bridge (Szabadság híd)
        street: Szabadság híd
        line:
          - 47.486250, 19.055740
          - 47.484885, 19.053072
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.484885, 19.053072
          - 47.484838, 19.052954
          - 47.484642, 19.052589
          - 47.484638, 19.052557
      - manoeuvre: left
        text: Turn left onto Szent Gellért tér
        street: Szent Gellért tér
        line:
          - 47.484638, 19.052557
          - 47.484493, 19.052643
          - 47.484457, 19.052718
          - 47.484138, 19.053082
          - 47.483968, 19.053313
          - 47.483913, 19.053351
          - 47.483870, 19.053367
          - 47.483826, 19.053361
          - 47.483797, 19.053506
          - 47.483649, 19.053817
          - 47.483562, 19.053753
          - 47.483475, 19.053753
          - 47.483475, 19.053796
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along Szent Gellért tér
        street: Szent Gellért tér
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Kelenhegyi út
        street: Kelenhegyi út
        afterMetres: 175
      - manoeuvre: bridge
        text: Continue onto the bridge (Szabadság híd)
        street: Szabadság híd
        afterMetres: 223
  - steps:
      - manoeuvre: depart
        text: Head back north-west along Szent Gellért tér
        street: Szent Gellért tér
        line:
          - 47.483475, 19.053796
          - 47.483475, 19.053753
          - 47.483562, 19.053753
          - 47.483649, 19.053817
          - 47.483797, 19.053506
          - 47.483826, 19.053361
          - 47.483870, 19.053367
          - 47.483913, 19.053351
          - 47.483968, 19.053313
          - 47.484138, 19.053082
          - 47.484457, 19.052718
          - 47.484493, 19.052643
          - 47.484530, 19.052621
      - manoeuvre: straight
        text: Continue onto Szent Gellért rakpart
        street: Szent Gellért rakpart
        line:
          - 47.484530, 19.052621
          - 47.484892, 19.052417
          - 47.485084, 19.052342
          - 47.485207, 19.052321
          - 47.485276, 19.052267
          - 47.485675, 19.051800
          - 47.485856, 19.051618
          - 47.486440, 19.050974
          - 47.487625, 19.049708
          - 47.487665, 19.049649
          - 47.488394, 19.048362
          - 47.488669, 19.047900
          - 47.488977, 19.047359
          - 47.489075, 19.047080
          - 47.489130, 19.046882
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Szent Gellért rakpart
        street: Szent Gellért rakpart
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Szent Gellért tér
        street: Szent Gellért tér
        afterMetres: 684
  - steps:
      - manoeuvre: depart
        text: Head north-west along Szent Gellért rakpart
        street: Szent Gellért rakpart
        line:
          - 47.489130, 19.046882
          - 47.489151, 19.046806
          - 47.489260, 19.046602
          - 47.489333, 19.046398
      - manoeuvre: right
        text: Turn right along the path
        line:
          - 47.489333, 19.046398
          - 47.489445, 19.046543
          - 47.489576, 19.046752
          - 47.489684, 19.047064
          - 47.489750, 19.047348
          - 47.489873, 19.047595
      - manoeuvre: left
        text: Turn left onto Szent Gellért rakpart
        street: Szent Gellért rakpart
        line:
          - 47.489873, 19.047595
          - 47.490322, 19.047053
          - 47.490399, 19.046978
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Szent Gellért rakpart
        street: Szent Gellért rakpart
        afterMetres: 0
      - manoeuvre: right
        text: Turn right along the path
        afterMetres: 75
      - manoeuvre: left
        text: Turn left onto Szent Gellért rakpart
        street: Szent Gellért rakpart
        afterMetres: 185
