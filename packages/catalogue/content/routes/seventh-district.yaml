# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - theodor-herzl at 47.495792, 19.059304
  - a via point at 47.499900, 19.062900
  - rezso-seress at 47.499829, 19.065861
  - diver at 47.498981, 19.070747
  - fourteen-carat-car at 47.503674, 19.072577
  - a via point at 47.505200, 19.071200
  - hanna-szenes at 47.505519, 19.071756
  - garfield at 47.504294, 19.075844
  - noahs-ark at 47.503591, 19.078912
  - a via point at 47.504000, 19.080500
  - winnie-the-pooh at 47.507679, 19.078633
hasSteps: false
legs:
  - steps:
      - manoeuvre: depart
        text: Head north-west along Károly körút
        street: Károly körút
        line:
          - 47.495794, 19.059275
          - 47.495908, 19.059289
          - 47.496093, 19.058822
      - manoeuvre: right
        text: Turn right onto Dob utca
        street: Dob utca
        line:
          - 47.496093, 19.058822
          - 47.497031, 19.059885
          - 47.497727, 19.060695
          - 47.499282, 19.062395
          - 47.499731, 19.062910
      - manoeuvre: straight
        text: Continue onto Klauzál tér
        street: Klauzál tér
        line:
          - 47.499731, 19.062910
          - 47.500395, 19.063656
          - 47.500518, 19.063784
      - manoeuvre: straight
        text: Continue onto Dob utca
        street: Dob utca
        line:
          - 47.500518, 19.063784
          - 47.500956, 19.064584
      - manoeuvre: right
        text: Turn right onto Akácfa utca
        street: Akácfa utca
        line:
          - 47.500956, 19.064584
          - 47.499864, 19.065924
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along Akácfa utca
        street: Akácfa utca
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Dob utca
        street: Dob utca
        afterMetres: 158
      - manoeuvre: straight
        text: Continue onto Klauzál tér
        street: Klauzál tér
        afterMetres: 235
      - manoeuvre: straight
        text: Continue onto Dob utca
        street: Dob utca
        afterMetres: 344
      - manoeuvre: left
        text: Turn left onto Károly körút
        street: Károly körút
        afterMetres: 852
  - steps:
      - manoeuvre: depart
        text: Head south-east along Akácfa utca
        street: Akácfa utca
        line:
          - 47.499864, 19.065924
          - 47.499231, 19.066697
          - 47.497753, 19.068714
      - manoeuvre: left
        text: Turn left onto Dohány utca
        street: Dohány utca
        line:
          - 47.497753, 19.068714
          - 47.498467, 19.069819
          - 47.498597, 19.069959
          - 47.498771, 19.070243
          - 47.499020, 19.070700
    stepsBack:
      - manoeuvre: depart
        text: Head south-west along Dohány utca
        street: Dohány utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Akácfa utca
        street: Akácfa utca
        afterMetres: 206
  - steps:
      - manoeuvre: depart
        text: Head north-east along Dohány utca
        street: Dohány utca
        line:
          - 47.499020, 19.070700
          - 47.499844, 19.072126
      - manoeuvre: slight-left
        text: Bear left onto Almássy utca
        street: Almássy utca
        line:
          - 47.499844, 19.072126
          - 47.500815, 19.072094
      - manoeuvre: straight
        text: Continue onto Almássy tér
        street: Almássy tér
        line:
          - 47.500815, 19.072094
          - 47.502486, 19.072062
      - manoeuvre: slight-right
        text: Bear right onto Wesselényi utca
        street: Wesselényi utca
        line:
          - 47.502486, 19.072062
          - 47.502881, 19.072754
          - 47.503167, 19.073322
      - manoeuvre: left
        text: Turn left onto Izabella utca
        street: Izabella utca
        line:
          - 47.503167, 19.073322
          - 47.503715, 19.072650
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Izabella utca
        street: Izabella utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Wesselényi utca
        street: Wesselényi utca
        afterMetres: 79
      - manoeuvre: slight-left
        text: Bear left onto Almássy tér
        street: Almássy tér
        afterMetres: 200
      - manoeuvre: straight
        text: Continue onto Almássy utca
        street: Almássy utca
        afterMetres: 386
      - manoeuvre: slight-right
        text: Bear right onto Dohány utca
        street: Dohány utca
        afterMetres: 494
  - steps:
      - manoeuvre: depart
        text: Head north-west along Izabella utca
        street: Izabella utca
        line:
          - 47.503715, 19.072650
          - 47.504225, 19.072024
          - 47.505084, 19.070887
      - manoeuvre: right
        text: Turn right onto Jósika utca
        street: Jósika utca
        line:
          - 47.505084, 19.070887
          - 47.505552, 19.071686
          - 47.505509, 19.071739
    stepsBack:
      - manoeuvre: depart
        text: Head south-west along Jósika utca
        street: Jósika utca
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Izabella utca
        street: Izabella utca
        afterMetres: 86
  - steps:
      - manoeuvre: depart
        text: Head south-east along Rózsa utca
        street: Rózsa utca
        line:
          - 47.505509, 19.071739
          - 47.504667, 19.072834
          - 47.503613, 19.074315
      - manoeuvre: left
        text: Turn left onto Wesselényi utca
        street: Wesselényi utca
        line:
          - 47.503613, 19.074315
          - 47.504182, 19.075479
          - 47.504333, 19.075806
    stepsBack:
      - manoeuvre: depart
        text: Head south-west along Wesselényi utca
        street: Wesselényi utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Rózsa utca
        street: Rózsa utca
        afterMetres: 138
  - steps:
      - manoeuvre: depart
        text: Head north-east along Dembinszky utca
        street: Dembinszky utca
        line:
          - 47.504333, 19.075806
          - 47.505262, 19.077850
      - manoeuvre: right
        text: Turn right onto Bethlen Gábor utca
        street: Bethlen Gábor utca
        line:
          - 47.505262, 19.077850
          - 47.504040, 19.078971
      - manoeuvre: slight-right
        text: Bear right onto Bethlen Gábor tér
        street: Bethlen Gábor tér
        line:
          - 47.504040, 19.078971
          - 47.503526, 19.078805
          - 47.503580, 19.078923
    stepsBack:
      - manoeuvre: depart
        text: Head north along Bethlen Gábor tér
        street: Bethlen Gábor tér
        afterMetres: 0
      - manoeuvre: slight-left
        text: Bear left onto Bethlen Gábor utca
        street: Bethlen Gábor utca
        afterMetres: 69
      - manoeuvre: left
        text: Turn left onto Dembinszky utca
        street: Dembinszky utca
        afterMetres: 229
  - steps:
      - manoeuvre: depart
        text: Head north-east along István utca
        street: István utca
        line:
          - 47.503580, 19.078923
          - 47.504316, 19.080548
      - manoeuvre: left
        text: Turn left onto Nefelejcs utca
        street: Nefelejcs utca
        line:
          - 47.504316, 19.080548
          - 47.507342, 19.077555
      - manoeuvre: right
        text: Turn right onto Damjanich utca
        street: Damjanich utca
        line:
          - 47.507342, 19.077555
          - 47.507781, 19.078532
    stepsBack:
      - manoeuvre: depart
        text: Head south-west along Damjanich utca
        street: Damjanich utca
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Nefelejcs utca
        street: Nefelejcs utca
        afterMetres: 88
      - manoeuvre: right
        text: Turn right onto István utca
        street: István utca
        afterMetres: 493
