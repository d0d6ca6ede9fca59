# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - sad-tank at 47.505437, 19.039480
  - rubiks-cube at 47.504768, 19.039665
  - chief-worm at 47.502405, 19.039920
  - a via point at 47.502150, 19.034950
  - a via point at 47.500400, 19.034400
  - checkered-eared-rabbit at 47.497577, 19.038758
  - no-compote at 47.494984, 19.043118
  - ratatouille-rat at 47.490246, 19.047088
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south along Sztehlo Gábor rakpart
        street: Sztehlo Gábor rakpart
        line:
          - 47.505439, 19.039528
          - 47.504754, 19.039591
          - 47.504754, 19.039612
          - 47.504743, 19.039612
          - 47.504746, 19.039668
    stepsBack:
      - manoeuvre: depart
        text: Head north along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head south along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        line:
          - 47.504746, 19.039668
          - 47.504743, 19.039612
          - 47.504754, 19.039612
          - 47.504754, 19.039591
          - 47.503544, 19.039730
          - 47.502405, 19.039920
    stepsBack:
      - manoeuvre: depart
        text: Head north along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head west along Halász utca
        street: Halász utca
        line:
          - 47.502405, 19.039920
          - 47.502250, 19.039945
          - 47.502210, 19.039634
          - 47.502094, 19.039655
          - 47.501975, 19.039060
      - manoeuvre: left
        text: Turn left onto Fő utca
        street: Fő utca
        line:
          - 47.501975, 19.039060
          - 47.501891, 19.039097
          - 47.501884, 19.039055
          - 47.501634, 19.039156
      - manoeuvre: right
        text: Turn right onto Ponty utca
        street: Ponty utca
        line:
          - 47.501634, 19.039156
          - 47.501315, 19.037467
      - manoeuvre: steps
        text: Take the steps (Ponty utca)
        street: Ponty utca
        line:
          - 47.501315, 19.037467
          - 47.501250, 19.036485
      - manoeuvre: straight
        text: Continue onto Donáti utca
        street: Donáti utca
        line:
          - 47.501250, 19.036485
          - 47.501112, 19.036227
          - 47.501065, 19.036163
          - 47.501105, 19.036099
      - manoeuvre: steps
        text: Turn right and take the steps (Jezsuita lépcső)
        street: Jezsuita lépcső
        line:
          - 47.501105, 19.036099
          - 47.501355, 19.035723
          - 47.501395, 19.035627
          - 47.501580, 19.035294
          - 47.501736, 19.035133
          - 47.501652, 19.034945
          - 47.501678, 19.034886
          - 47.501656, 19.034843
          - 47.501529, 19.034892
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.501529, 19.034892
          - 47.501493, 19.034715
          - 47.501457, 19.034731
          - 47.501406, 19.034495
          - 47.501402, 19.034511
          - 47.501370, 19.034532
          - 47.501337, 19.034505
          - 47.501232, 19.034527
          - 47.501214, 19.034339
          - 47.501188, 19.034248
      - manoeuvre: left
        text: Turn left onto Tárnok utca
        street: Tárnok utca
        line:
          - 47.501188, 19.034248
          - 47.501170, 19.034227
          - 47.501141, 19.034216
          - 47.501080, 19.034216
          - 47.500964, 19.034092
          - 47.500942, 19.034092
          - 47.500583, 19.034355
          - 47.500456, 19.034484
          - 47.500420, 19.034404
          - 47.500029, 19.034870
          - 47.499818, 19.035192
      - manoeuvre: straight
        text: Continue onto Dísz tér
        street: Dísz tér
        line:
          - 47.499818, 19.035192
          - 47.499659, 19.035466
          - 47.499594, 19.035519
          - 47.499518, 19.035659
          - 47.499456, 19.035686
          - 47.499358, 19.035637
          - 47.499326, 19.035648
          - 47.499297, 19.035680
          - 47.499268, 19.035718
          - 47.499101, 19.036008
          - 47.498825, 19.036378
      - manoeuvre: straight
        text: Continue onto Szent György utca
        street: Szent György utca
        line:
          - 47.498825, 19.036378
          - 47.498706, 19.036303
          - 47.498061, 19.036785
      - manoeuvre: left
        text: Turn left along the path
        line:
          - 47.498061, 19.036785
          - 47.498238, 19.037456
      - manoeuvre: right
        text: Turn right onto Színház utca
        street: Színház utca
        line:
          - 47.498238, 19.037456
          - 47.498140, 19.037520
          - 47.497724, 19.037831
          - 47.497662, 19.037864
          - 47.497615, 19.037907
          - 47.497532, 19.038019
      - manoeuvre: left
        text: Turn left onto Szent György tér
        street: Szent György tér
        line:
          - 47.497532, 19.038019
          - 47.497499, 19.038137
          - 47.497637, 19.038486
          - 47.497597, 19.038502
          - 47.497582, 19.038556
          - 47.497600, 19.038641
          - 47.497633, 19.038668
          - 47.497662, 19.038658
          - 47.497669, 19.038695
          - 47.497575, 19.038753
    stepsBack:
      - manoeuvre: depart
        text: Head west along Szent György tér
        street: Szent György tér
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Színház utca
        street: Színház utca
        afterMetres: 77
      - manoeuvre: left
        text: Turn left onto Színház köz
        street: Színház köz
        afterMetres: 167
      - manoeuvre: right
        text: Turn right onto Szent György utca
        street: Szent György utca
        afterMetres: 221
      - manoeuvre: straight
        text: Continue onto Dísz tér
        street: Dísz tér
        afterMetres: 316
      - manoeuvre: straight
        text: Continue onto Tárnok utca
        street: Tárnok utca
        afterMetres: 466
      - manoeuvre: right
        text: Turn right along the path
        afterMetres: 626
      - manoeuvre: steps
        text: Take the steps (Jezsuita lépcső)
        street: Jezsuita lépcső
        afterMetres: 735
      - manoeuvre: left
        text: Turn left onto Csónak utca
        street: Csónak utca
        afterMetres: 877
      - manoeuvre: steps
        text: Bear right and take the steps (Ponty utca)
        street: Ponty utca
        afterMetres: 916
      - manoeuvre: straight
        text: Continue along Ponty utca
        street: Ponty utca
        afterMetres: 990
      - manoeuvre: left
        text: Turn left onto Fő utca
        street: Fő utca
        afterMetres: 1122
      - manoeuvre: right
        text: Turn right onto Halász utca
        street: Halász utca
        afterMetres: 1163
  - steps:
      - manoeuvre: depart
        text: Head south along Szent György tér
        street: Szent György tér
        line:
          - 47.497575, 19.038753
          - 47.497470, 19.038818
          - 47.497361, 19.038631
      - manoeuvre: steps
        text: Turn left and take the steps (Habsburg lépcső)
        street: Habsburg lépcső
        line:
          - 47.497361, 19.038631
          - 47.497350, 19.038641
          - 47.497434, 19.038781
          - 47.497416, 19.038808
          - 47.497383, 19.038749
          - 47.497368, 19.038770
      - manoeuvre: slight-right
        text: Bear right along the path
        line:
          - 47.497368, 19.038770
          - 47.497253, 19.038926
          - 47.496593, 19.039747
      - manoeuvre: straight
        text: Continue onto Savoyai terasz
        street: Savoyai terasz
        line:
          - 47.496593, 19.039747
          - 47.496644, 19.039806
          - 47.496676, 19.039865
          - 47.496694, 19.039924
          - 47.496698, 19.040004
          - 47.496673, 19.040074
          - 47.496539, 19.040278
          - 47.496336, 19.040514
          - 47.495857, 19.040868
          - 47.495712, 19.040948
      - manoeuvre: straight
        text: Continue onto Sikló utca
        street: Sikló utca
        line:
          - 47.495712, 19.040948
          - 47.495665, 19.040975
          - 47.495564, 19.041007
          - 47.495136, 19.041372
      - manoeuvre: left
        text: Turn left onto Öntőház udvar
        street: Öntőház udvar
        line:
          - 47.495136, 19.041372
          - 47.495194, 19.041506
          - 47.495212, 19.041490
          - 47.495237, 19.041565
          - 47.495295, 19.041785
          - 47.495270, 19.041801
          - 47.495393, 19.042155
          - 47.495419, 19.042144
          - 47.495419, 19.042155
          - 47.495469, 19.042166
          - 47.495487, 19.042187
          - 47.495502, 19.042214
          - 47.495506, 19.042246
          - 47.495560, 19.042418
      - manoeuvre: right
        text: Turn right onto Ybl Miklós tér
        street: Ybl Miklós tér
        line:
          - 47.495560, 19.042418
          - 47.494940, 19.042708
          - 47.494958, 19.042772
          - 47.494396, 19.043072
      - manoeuvre: turn-back
        text: Turn back along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        line:
          - 47.494396, 19.043072
          - 47.494473, 19.043292
          - 47.494512, 19.043427
          - 47.494967, 19.043070
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        afterMetres: 0
      - manoeuvre: turn-back
        text: Turn back along Ybl Miklós tér
        street: Ybl Miklós tér
        afterMetres: 87
      - manoeuvre: left
        text: Turn left onto Öntőház udvar
        street: Öntőház udvar
        afterMetres: 231
      - manoeuvre: right
        text: Turn right onto Sikló utca
        street: Sikló utca
        afterMetres: 334
      - manoeuvre: straight
        text: Continue onto Savoyai terasz
        street: Savoyai terasz
        afterMetres: 406
      - manoeuvre: straight
        text: Continue along the path
        afterMetres: 594
      - manoeuvre: steps
        text: Bear left and take the steps (Habsburg lépcső)
        street: Habsburg lépcső
        afterMetres: 675
      - manoeuvre: right
        text: Turn right onto Szent György tér
        street: Szent György tér
        afterMetres: 702
  - steps:
      - manoeuvre: depart
        text: Head back south-east along EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        line:
          - 47.494967, 19.043070
          - 47.494512, 19.043427
          - 47.494473, 19.043292
          - 47.493672, 19.043950
      - manoeuvre: straight
        text: Continue onto Várkert rakpart
        street: Várkert rakpart
        line:
          - 47.493672, 19.043950
          - 47.493617, 19.043995
          - 47.493610, 19.044027
          - 47.493585, 19.044070
          - 47.493552, 19.044102
          - 47.493150, 19.044430
          - 47.493070, 19.044440
          - 47.492399, 19.044977
      - manoeuvre: right
        text: Turn right along the path
        line:
          - 47.492399, 19.044977
          - 47.492262, 19.044623
          - 47.492218, 19.044569
      - manoeuvre: left
        text: Turn left onto Döbrentei utca
        street: Döbrentei utca
        line:
          - 47.492218, 19.044569
          - 47.491975, 19.044789
          - 47.491682, 19.044998
          - 47.491258, 19.045245
          - 47.491221, 19.045234
          - 47.490954, 19.045384
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.490954, 19.045384
          - 47.490649, 19.045556
          - 47.490591, 19.045599
          - 47.490456, 19.045771
          - 47.490402, 19.045910
          - 47.490301, 19.046114
          - 47.490203, 19.046082
          - 47.490159, 19.046109
      - manoeuvre: steps
        text: Bear left and take the steps
        line:
          - 47.490159, 19.046109
          - 47.490130, 19.046168
          - 47.490108, 19.046237
          - 47.490101, 19.046307
      - manoeuvre: bridge
        text: Cross the bridge (Döbrentei tér)
        street: Döbrentei tér
        line:
          - 47.490101, 19.046307
          - 47.490098, 19.046420
          - 47.490112, 19.046581
          - 47.490163, 19.046798
      - manoeuvre: bridge
        text: Cross the bridge (Erzsébet híd)
        street: Erzsébet híd
        line:
          - 47.490163, 19.046798
          - 47.490256, 19.047081
    stepsBack:
      - manoeuvre: depart
        text: Head south-west and cross the bridge (Erzsébet híd)
        street: Erzsébet híd
        afterMetres: 0
      - manoeuvre: bridge
        text: Cross the bridge (Döbrentei tér)
        street: Döbrentei tér
        afterMetres: 24
      - manoeuvre: steps
        text: Take the steps
        afterMetres: 62
      - manoeuvre: slight-right
        text: Bear right along the path
        afterMetres: 78
      - manoeuvre: straight
        text: Continue onto Döbrentei utca
        street: Döbrentei utca
        afterMetres: 189
      - manoeuvre: right
        text: Turn right onto Hegedűs köz
        street: Hegedűs köz
        afterMetres: 344
      - manoeuvre: left
        text: Turn left onto Várkert rakpart
        street: Várkert rakpart
        afterMetres: 381
      - manoeuvre: straight
        text: Continue onto EuroVelo-6 budai Duna-parti kerékpárút
        street: EuroVelo-6 budai Duna-parti kerékpárút
        afterMetres: 544
