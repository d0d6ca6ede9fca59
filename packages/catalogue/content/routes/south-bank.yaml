# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - headphones at 47.469900, 19.071124
  - footprint at 47.469740, 19.063913
  - leo-and-fred at 47.465443, 19.063025
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south-west along the path
        line:
          - 47.469993, 19.071046
          - 47.469784, 19.070495
          - 47.469653, 19.070436
      - manoeuvre: slight-left
        text: Bear left onto Komor Marcell utca
        street: Komor Marcell utca
        line:
          - 47.469653, 19.070436
          - 47.469305, 19.070458
          - 47.469127, 19.070485
          - 47.469022, 19.070549
          - 47.468982, 19.070544
          - 47.469004, 19.070613
          - 47.469040, 19.070629
      - manoeuvre: steps
        text: Bear left and take the steps
        line:
          - 47.469040, 19.070629
          - 47.468841, 19.070930
      - manoeuvre: bridge
        text: Turn sharp right onto the bridge (Rákóczi híd)
        street: Rákóczi híd
        line:
          - 47.468841, 19.070930
          - 47.468866, 19.070812
          - 47.468975, 19.065072
          - 47.468997, 19.064326
          - 47.469011, 19.063951
          - 47.469040, 19.063956
          - 47.469048, 19.063924
      - manoeuvre: steps
        text: Turn right and take the steps
        line:
          - 47.469048, 19.063924
          - 47.469062, 19.063811
          - 47.469084, 19.063822
          - 47.469069, 19.063935
      - manoeuvre: right
        text: Turn right, then left onto Pázmány Péter sétány
        street: Pázmány Péter sétány
        line:
          - 47.469069, 19.063935
          - 47.469044, 19.064160
          - 47.469044, 19.064321
          - 47.469142, 19.064316
          - 47.469265, 19.064326
          - 47.469436, 19.064316
          - 47.469541, 19.064203
          - 47.469657, 19.064214
          - 47.469867, 19.064176
          - 47.469838, 19.064106
          - 47.469820, 19.064021
          - 47.469814, 19.063920
    stepsBack:
      - manoeuvre: depart
        text: Head south along Pázmány Péter sétány
        street: Pázmány Péter sétány
        afterMetres: 0
      - manoeuvre: steps
        text: Take the steps
        afterMetres: 144
      - manoeuvre: bridge
        text: Turn left onto the bridge (Rákóczi híd)
        street: Rákóczi híd
        afterMetres: 164
      - manoeuvre: steps
        text: Turn sharp left and take the steps
        afterMetres: 695
      - manoeuvre: slight-right
        text: Bear right onto Komor Marcell utca
        street: Komor Marcell utca
        afterMetres: 727
      - manoeuvre: slight-right
        text: Bear right along the path
        afterMetres: 813
  - steps:
      - manoeuvre: depart
        text: Head back south along Pázmány Péter sétány
        street: Pázmány Péter sétány
        line:
          - 47.469814, 19.063920
          - 47.469820, 19.064021
          - 47.469838, 19.064106
          - 47.469867, 19.064176
          - 47.469657, 19.064214
          - 47.469541, 19.064203
          - 47.469436, 19.064316
          - 47.469265, 19.064326
          - 47.469142, 19.064316
          - 47.468504, 19.064321
          - 47.468417, 19.064283
          - 47.468391, 19.064358
          - 47.468253, 19.064262
          - 47.468188, 19.064181
          - 47.468141, 19.064144
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.468141, 19.064144
          - 47.468029, 19.064165
          - 47.468014, 19.064181
          - 47.467978, 19.064192
          - 47.467931, 19.064181
          - 47.467923, 19.064240
          - 47.467909, 19.064257
          - 47.467274, 19.064117
          - 47.467111, 19.063913
      - manoeuvre: straight
        text: Continue onto Kopaszi gát
        street: Kopaszi gát
        line:
          - 47.467111, 19.063913
          - 47.466618, 19.063860
          - 47.466531, 19.063881
          - 47.466339, 19.063865
      - manoeuvre: slight-right
        text: Bear right to stay on Kopaszi gát
        street: Kopaszi gát
        line:
          - 47.466339, 19.063865
          - 47.466375, 19.063725
          - 47.466070, 19.063371
          - 47.465933, 19.063323
          - 47.465773, 19.063168
          - 47.465733, 19.063141
          - 47.465566, 19.063060
          - 47.465444, 19.063022
    stepsBack:
      - manoeuvre: depart
        text: Head north along Kopaszi gát
        street: Kopaszi gát
        afterMetres: 0
      - manoeuvre: slight-left
        text: Bear left to stay on Kopaszi gát
        street: Kopaszi gát
        afterMetres: 130
      - manoeuvre: straight
        text: Continue along the path
        afterMetres: 216
      - manoeuvre: straight
        text: Continue onto Pázmány Péter sétány
        street: Pázmány Péter sétány
        afterMetres: 374
