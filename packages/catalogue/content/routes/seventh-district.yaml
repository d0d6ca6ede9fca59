# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - theodor-herzl at 47.495792, 19.059304
  - rezso-seress at 47.499829, 19.065861
  - diver at 47.498981, 19.070747
  - fourteen-carat-car at 47.503674, 19.072577
  - hanna-szenes at 47.505519, 19.071756
  - garfield at 47.504294, 19.075844
  - noahs-ark at 47.503591, 19.078912
  - winnie-the-pooh at 47.507679, 19.078633
hasSteps: false
legs:
  - steps:
      - manoeuvre: depart
        text: Head east along Herzl Tivadar tér
        street: Herzl Tivadar tér
        line:
          - 47.495794, 19.059275
          - 47.495908, 19.059289
          - 47.495846, 19.059530
          - 47.495839, 19.059670
      - manoeuvre: left
        text: Turn left onto Wesselényi utca
        street: Wesselényi utca
        line:
          - 47.495839, 19.059670
          - 47.495984, 19.059847
          - 47.496647, 19.060603
          - 47.496669, 19.060818
          - 47.497050, 19.061832
          - 47.497510, 19.063125
          - 47.498039, 19.064498
          - 47.498296, 19.065109
          - 47.498659, 19.065828
          - 47.499231, 19.066697
      - manoeuvre: left
        text: Turn left onto Akácfa utca
        street: Akácfa utca
        line:
          - 47.499231, 19.066697
          - 47.499864, 19.065924
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Akácfa utca
        street: Akácfa utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Wesselényi utca
        street: Wesselényi utca
        afterMetres: 91
      - manoeuvre: right
        text: Turn right onto Herzl Tivadar tér
        street: Herzl Tivadar tér
        afterMetres: 750
  - steps:
      - manoeuvre: depart
        text: Head back south-east along Akácfa utca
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
      - manoeuvre: right
        text: Turn right onto Dob utca
        street: Dob utca
        line:
          - 47.504225, 19.072024
          - 47.504657, 19.072850
      - manoeuvre: left
        text: Turn left onto Rózsa utca
        street: Rózsa utca
        line:
          - 47.504657, 19.072850
          - 47.505509, 19.071739
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Rózsa utca
        street: Rózsa utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Dob utca
        street: Dob utca
        afterMetres: 126
      - manoeuvre: left
        text: Turn left onto Izabella utca
        street: Izabella utca
        afterMetres: 205
  - steps:
      - manoeuvre: depart
        text: Head back south-east along Rózsa utca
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
        text: Head back north along Bethlen Gábor tér
        street: Bethlen Gábor tér
        line:
          - 47.503580, 19.078923
          - 47.503526, 19.078805
          - 47.504040, 19.078971
      - manoeuvre: slight-left
        text: Bear left onto Bethlen Gábor utca
        street: Bethlen Gábor utca
        line:
          - 47.504040, 19.078971
          - 47.506769, 19.076455
      - manoeuvre: right
        text: Turn right onto Damjanich utca
        street: Damjanich utca
        line:
          - 47.506769, 19.076455
          - 47.506892, 19.076734
          - 47.506979, 19.076756
          - 47.507781, 19.078532
    stepsBack:
      - manoeuvre: depart
        text: Head south-west along Damjanich utca
        street: Damjanich utca
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Bethlen Gábor utca
        street: Bethlen Gábor utca
        afterMetres: 195
      - manoeuvre: slight-right
        text: Bear right onto Bethlen Gábor tér
        street: Bethlen Gábor tér
        afterMetres: 553
