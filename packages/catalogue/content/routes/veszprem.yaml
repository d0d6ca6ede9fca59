# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - veszprem-odon-busker at 47.092788, 17.908943, seen from 47.092820, 17.908830
  - a via point at 47.092750, 17.907750
  - veszprem-erno-guard at 47.095151, 17.905515
  - veszprem-leonora at 47.099051, 17.901117
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south-west and take the steps (Kossuth Lajos utca)
        street: Kossuth Lajos utca
        line:
          - 47.092821, 17.908828
          - 47.092609, 17.908584
      - manoeuvre: slight-right
        text: Bear right onto Brusznyai Árpád utca
        street: Brusznyai Árpád utca
        line:
          - 47.092609, 17.908584
          - 47.092642, 17.908112
          - 47.092624, 17.907844
      - manoeuvre: right
        text: Turn right onto Szabadság tér
        street: Szabadság tér
        line:
          - 47.092624, 17.907844
          - 47.092734, 17.907801
          - 47.092832, 17.907742
          - 47.092971, 17.907683
          - 47.093059, 17.907634
          - 47.093595, 17.907254
          - 47.093745, 17.907130
      - manoeuvre: straight
        text: Continue onto Óváros tér
        street: Óváros tér
        line:
          - 47.093745, 17.907130
          - 47.093935, 17.906964
          - 47.093979, 17.906878
          - 47.094351, 17.905939
      - manoeuvre: slight-right
        text: Bear right to stay on Óváros tér
        street: Óváros tér
        line:
          - 47.094351, 17.905939
          - 47.094454, 17.905875
          - 47.094494, 17.905832
          - 47.094622, 17.905778
          - 47.094702, 17.905794
          - 47.094863, 17.905805
          - 47.094939, 17.905805
          - 47.095012, 17.905778
          - 47.095078, 17.905741
          - 47.095126, 17.905682
          - 47.095187, 17.905544
    stepsBack:
      - manoeuvre: depart
        text: Head south along Vár utca
        street: Vár utca
        afterMetres: 0
      - manoeuvre: slight-left
        text: Bear left onto Óváros tér
        street: Óváros tér
        afterMetres: 104
      - manoeuvre: straight
        text: Continue onto Szabadság tér
        street: Szabadság tér
        afterMetres: 277
      - manoeuvre: left
        text: Turn left to stay on Szabadság tér
        street: Szabadság tér
        afterMetres: 355
      - manoeuvre: steps
        text: Bear left and take the steps (Kossuth Lajos utca)
        street: Kossuth Lajos utca
        afterMetres: 411
  - steps:
      - manoeuvre: depart
        text: Head north-west along Vár utca
        street: Vár utca
        line:
          - 47.095187, 17.905544
          - 47.095308, 17.905226
          - 47.095823, 17.904153
          - 47.096039, 17.903804
          - 47.096064, 17.903836
          - 47.096258, 17.903654
          - 47.096316, 17.903697
          - 47.096382, 17.903692
          - 47.096853, 17.903321
          - 47.096911, 17.903482
          - 47.097112, 17.903278
      - manoeuvre: steps
        text: Take the steps
        line:
          - 47.097112, 17.903278
          - 47.097251, 17.903295
          - 47.097729, 17.902780
      - manoeuvre: steps
        text: Bear left and take the steps
        line:
          - 47.097729, 17.902780
          - 47.097726, 17.902635
          - 47.097744, 17.902479
          - 47.097748, 17.902350
          - 47.097726, 17.902189
          - 47.097631, 17.901819
          - 47.097616, 17.901728
          - 47.097602, 17.901417
      - manoeuvre: right
        text: Turn right onto Patak tér
        street: Patak tér
        line:
          - 47.097602, 17.901417
          - 47.097843, 17.901444
          - 47.098051, 17.901497
          - 47.098153, 17.901530
          - 47.098222, 17.901583
      - manoeuvre: straight
        text: Continue onto Kollégium utca
        street: Kollégium utca
        line:
          - 47.098222, 17.901583
          - 47.098310, 17.901626
          - 47.098387, 17.901632
          - 47.098471, 17.901605
          - 47.098661, 17.901514
          - 47.099066, 17.901181
          - 47.099051, 17.901117
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Kollégium utca
        street: Kollégium utca
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Patak tér
        street: Patak tér
        afterMetres: 107
      - manoeuvre: steps
        text: Turn left and take the steps
        afterMetres: 178
      - manoeuvre: steps
        text: Bear right and take the steps
        afterMetres: 284
      - manoeuvre: straight
        text: Continue onto Vár utca
        street: Vár utca
        afterMetres: 365
