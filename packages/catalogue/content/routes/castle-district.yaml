# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - sad-tank at 47.505437, 19.039480
  - rubiks-cube at 47.504768, 19.039665
  - chief-worm at 47.502405, 19.039920
  - a via point at 47.502170, 19.036200
  - a via point at 47.502245, 19.035550
  - a via point at 47.502366, 19.035283
  - a via point at 47.502300, 19.035030
  - a via point at 47.501900, 19.034865
  - a via point at 47.501650, 19.034250
  - a via point at 47.500400, 19.034400
  - a via point at 47.497600, 19.037150
  - checkered-eared-rabbit at 47.497577, 19.038758
  - a via point at 47.495222, 19.041750
  - no-compote at 47.494984, 19.043118
  - a via point at 47.494240, 19.043685
  - a via point at 47.492200, 19.045350
  - ratatouille-rat at 47.490246, 19.047088, seen from 47.490400, 19.046980
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south along Bem rakpart
        street: Bem rakpart
        line:
          - 47.505439, 19.039528
          - 47.504754, 19.039591
          - 47.504754, 19.039612
          - 47.504743, 19.039612
          - 47.504746, 19.039668
    stepsBack:
      - manoeuvre: depart
        text: Head north along Bem rakpart
        street: Bem rakpart
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head south along Bem rakpart
        street: Bem rakpart
        line:
          - 47.504746, 19.039668
          - 47.504743, 19.039612
          - 47.504754, 19.039612
          - 47.504754, 19.039591
          - 47.503544, 19.039730
          - 47.502405, 19.039920
    stepsBack:
      - manoeuvre: depart
        text: Head north along Bem rakpart
        street: Bem rakpart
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
      - manoeuvre: right
        text: Turn right onto Donáti utca
        street: Donáti utca
        line:
          - 47.501250, 19.036485
          - 47.501424, 19.036694
          - 47.501518, 19.036748
          - 47.501609, 19.036775
          - 47.501707, 19.036769
          - 47.501935, 19.036721
          - 47.502250, 19.036565
      - manoeuvre: steps
        text: Turn left and take the steps (Szeder lépcső)
        street: Szeder lépcső
        line:
          - 47.502250, 19.036565
          - 47.502094, 19.035814
      - manoeuvre: right
        text: Turn right onto Szabó Ilonka utca
        street: Szabó Ilonka utca
        line:
          - 47.502094, 19.035814
          - 47.502152, 19.035804
          - 47.502268, 19.035841
          - 47.502279, 19.035761
          - 47.502268, 19.035702
      - manoeuvre: steps
        text: Turn left and take the steps (Szeder lépcső)
        street: Szeder lépcső
        line:
          - 47.502268, 19.035702
          - 47.502247, 19.035546
      - manoeuvre: steps
        text: Take the steps (Schulek Frigyes lépcső)
        street: Schulek Frigyes lépcső
        line:
          - 47.502247, 19.035546
          - 47.502373, 19.035434
          - 47.502388, 19.035337
          - 47.502384, 19.035342
          - 47.502359, 19.035262
          - 47.502450, 19.035214
          - 47.502421, 19.035112
          - 47.502330, 19.035165
          - 47.502254, 19.034838
          - 47.502087, 19.034913
          - 47.502036, 19.034924
      - manoeuvre: slight-right
        text: Bear right along the path
        line:
          - 47.502036, 19.034924
          - 47.501779, 19.034811
          - 47.501554, 19.033819
      - manoeuvre: left
        text: Turn left onto Tárnok utca
        street: Tárnok utca
        line:
          - 47.501554, 19.033819
          - 47.501453, 19.033856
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
          - 47.497764, 19.036989
          - 47.497423, 19.037274
      - manoeuvre: left
        text: Turn left onto Szent György tér
        street: Szent György tér
        line:
          - 47.497423, 19.037274
          - 47.497662, 19.037864
          - 47.497615, 19.037907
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
        text: Turn right onto Szent György utca
        street: Szent György utca
        afterMetres: 148
      - manoeuvre: straight
        text: Continue onto Dísz tér
        street: Dísz tér
        afterMetres: 308
      - manoeuvre: straight
        text: Continue onto Tárnok utca
        street: Tárnok utca
        afterMetres: 472
      - manoeuvre: right
        text: Turn right along the path
        afterMetres: 702
      - manoeuvre: steps
        text: Bear left and take the steps (Schulek Frigyes lépcső)
        street: Schulek Frigyes lépcső
        afterMetres: 810
      - manoeuvre: steps
        text: Take the steps (Szeder lépcső)
        street: Szeder lépcső
        afterMetres: 895
      - manoeuvre: right
        text: Turn right onto Szabó Ilonka utca
        street: Szabó Ilonka utca
        afterMetres: 934
      - manoeuvre: steps
        text: Turn left and take the steps (Szeder lépcső)
        street: Szeder lépcső
        afterMetres: 965
      - manoeuvre: right
        text: Turn right onto Toldy Ferenc utca
        street: Toldy Ferenc utca
        afterMetres: 1024
      - manoeuvre: straight
        text: Continue onto Donáti utca
        street: Donáti utca
        afterMetres: 1060
      - manoeuvre: steps
        text: Turn left and take the steps (Ponty utca)
        street: Ponty utca
        afterMetres: 1143
      - manoeuvre: straight
        text: Continue along Ponty utca
        street: Ponty utca
        afterMetres: 1218
      - manoeuvre: left
        text: Turn left onto Fő utca
        street: Fő utca
        afterMetres: 1349
      - manoeuvre: right
        text: Turn right onto Halász utca
        street: Halász utca
        afterMetres: 1391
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
      - manoeuvre: left
        text: Turn left, then right onto Savoyai terasz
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
          - 47.495759, 19.040922
      - manoeuvre: straight
        text: Continue onto Sikló utca
        street: Sikló utca
        line:
          - 47.495759, 19.040922
          - 47.495665, 19.040975
          - 47.495564, 19.041007
          - 47.495136, 19.041372
          - 47.495172, 19.041463
          - 47.495183, 19.041517
          - 47.495158, 19.041538
      - manoeuvre: steps
        text: Turn left and take the steps (Vízhordó lépcső)
        street: Vízhordó lépcső
        line:
          - 47.495158, 19.041538
          - 47.495379, 19.042177
      - manoeuvre: steps
        text: Bear left and take the steps
        line:
          - 47.495379, 19.042177
          - 47.495440, 19.042166
          - 47.495466, 19.042171
          - 47.495484, 19.042193
          - 47.495469, 19.042209
          - 47.495444, 19.042187
          - 47.495415, 19.042193
          - 47.495346, 19.042252
      - manoeuvre: sharp-right
        text: Turn sharp right onto Ybl Miklós tér
        street: Ybl Miklós tér
        line:
          - 47.495346, 19.042252
          - 47.495404, 19.042493
          - 47.494940, 19.042708
          - 47.494958, 19.042772
          - 47.494396, 19.043072
      - manoeuvre: left
        text: Turn left, then left again to stay on Ybl Miklós tér
        street: Ybl Miklós tér
        line:
          - 47.494396, 19.043072
          - 47.494473, 19.043292
          - 47.494512, 19.043427
          - 47.494967, 19.043070
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Ybl Miklós tér
        street: Ybl Miklós tér
        afterMetres: 0
      - manoeuvre: right
        text: Turn right, then right again to stay on Ybl Miklós tér
        street: Ybl Miklós tér
        afterMetres: 57
      - manoeuvre: steps
        text: Turn sharp left and take the steps
        afterMetres: 232
      - manoeuvre: steps
        text: Bear right and take the steps (Vízhordó lépcső)
        street: Vízhordó lépcső
        afterMetres: 262
      - manoeuvre: right
        text: Turn right onto Sikló utca
        street: Sikló utca
        afterMetres: 316
      - manoeuvre: straight
        text: Continue onto Savoyai terasz
        street: Savoyai terasz
        afterMetres: 409
      - manoeuvre: straight
        text: Continue along the path
        afterMetres: 536
      - manoeuvre: steps
        text: Bear left and take the steps (Habsburg lépcső)
        street: Habsburg lépcső
        afterMetres: 673
      - manoeuvre: right
        text: Turn right onto Szent György tér
        street: Szent György tér
        afterMetres: 699
  - steps:
      - manoeuvre: depart
        text: Head back south-east along Ybl Miklós tér
        street: Ybl Miklós tér
        line:
          - 47.494967, 19.043070
          - 47.494570, 19.043378
          - 47.494287, 19.043615
      - manoeuvre: straight
        text: Continue onto Friedrich Born rakpart
        street: Friedrich Born rakpart
        line:
          - 47.494287, 19.043615
          - 47.493730, 19.044081
      - manoeuvre: straight
        text: Continue onto Várkert rakpart
        street: Várkert rakpart
        line:
          - 47.493730, 19.044081
          - 47.491442, 19.045964
          - 47.491340, 19.046059
      - manoeuvre: straight
        text: Continue onto Szent Gellért rakpart
        street: Szent Gellért rakpart
        line:
          - 47.491340, 19.046059
          - 47.490399, 19.046978
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along Szent Gellért rakpart
        street: Szent Gellért rakpart
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Várkert rakpart
        street: Várkert rakpart
        afterMetres: 133
      - manoeuvre: straight
        text: Continue onto Friedrich Born rakpart
        street: Friedrich Born rakpart
        afterMetres: 430
      - manoeuvre: straight
        text: Continue onto Ybl Miklós tér
        street: Ybl Miklós tér
        afterMetres: 501
