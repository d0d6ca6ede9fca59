# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - mekk-elek at 47.506803, 19.025449
  - buda-dog-market at 47.507168, 19.031716
  - a via point at 47.508500, 19.035620
  - paddington-and-bear at 47.509062, 19.035873
  - a via point at 47.509080, 19.038500
  - a via point at 47.510800, 19.039550
  - a via point at 47.514700, 19.039790
  - wind-up-trabant at 47.514878, 19.039494, seen from 47.514880, 19.039800
hasSteps: false
legs:
  - steps:
      - manoeuvre: depart
        text: Head north-east along Vérmező út
        street: Vérmező út
        line:
          - 47.506776, 19.025502
          - 47.507251, 19.026030
          - 47.507646, 19.026437
      - manoeuvre: right
        text: Turn right onto Széna tér
        street: Széna tér
        line:
          - 47.507646, 19.026437
          - 47.507574, 19.026614
          - 47.507632, 19.026673
          - 47.507566, 19.026765
      - manoeuvre: straight
        text: Continue onto Ostrom utca
        street: Ostrom utca
        line:
          - 47.507566, 19.026765
          - 47.506675, 19.027779
      - manoeuvre: left
        text: Turn left onto Batthyány utca
        street: Batthyány utca
        line:
          - 47.506675, 19.027779
          - 47.506990, 19.028926
          - 47.507179, 19.029956
          - 47.507131, 19.031714
    stepsBack:
      - manoeuvre: depart
        text: Head west along Batthyány utca
        street: Batthyány utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Ostrom utca
        street: Ostrom utca
        afterMetres: 305
      - manoeuvre: left
        text: Turn left onto Vérmező út
        street: Vérmező út
        afterMetres: 464
  - steps:
      - manoeuvre: depart
        text: Head east along Batthyány utca
        street: Batthyány utca
        line:
          - 47.507131, 19.031714
          - 47.507128, 19.031845
          - 47.507092, 19.032172
      - manoeuvre: left
        text: Turn left onto Kapás utca
        street: Kapás utca
        line:
          - 47.507092, 19.032172
          - 47.507766, 19.032601
      - manoeuvre: right
        text: Turn right onto Csalogány utca
        street: Csalogány utca
        line:
          - 47.507766, 19.032601
          - 47.507773, 19.033213
          - 47.507806, 19.033406
          - 47.507816, 19.033653
          - 47.507806, 19.034168
          - 47.507769, 19.035069
          - 47.507766, 19.035557
      - manoeuvre: left
        text: Turn left onto Medve utca
        street: Medve utca
        line:
          - 47.507766, 19.035557
          - 47.509019, 19.035680
          - 47.509164, 19.035686
          - 47.509160, 19.035878
    stepsBack:
      - manoeuvre: depart
        text: Head south along Medve utca
        street: Medve utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Csalogány utca
        street: Csalogány utca
        afterMetres: 170
      - manoeuvre: left
        text: Turn left onto Kapás utca
        street: Kapás utca
        afterMetres: 393
      - manoeuvre: right
        text: Turn right onto Hattyú utca
        street: Hattyú utca
        afterMetres: 474
  - steps:
      - manoeuvre: depart
        text: Head east along Vitéz utca
        street: Vitéz utca
        line:
          - 47.509160, 19.035878
          - 47.509135, 19.037043
      - manoeuvre: straight
        text: Continue onto Nagy Imre tér
        street: Nagy Imre tér
        line:
          - 47.509135, 19.037043
          - 47.509063, 19.039071
      - manoeuvre: left
        text: Turn left onto Bem rakpart
        street: Bem rakpart
        line:
          - 47.509063, 19.039071
          - 47.510266, 19.039108
      - manoeuvre: right
        text: Turn right, then left to stay on Bem rakpart
        street: Bem rakpart
        line:
          - 47.510266, 19.039108
          - 47.510270, 19.039446
          - 47.511389, 19.039462
          - 47.511813, 19.039478
          - 47.512165, 19.039505
          - 47.512353, 19.039532
          - 47.513335, 19.039741
          - 47.513621, 19.039779
          - 47.513965, 19.039816
          - 47.514219, 19.039827
          - 47.514357, 19.039806
          - 47.514396, 19.039816
          - 47.514407, 19.039789
          - 47.514465, 19.039806
          - 47.514509, 19.039806
      - manoeuvre: straight
        text: Continue through the passage
        line:
          - 47.514509, 19.039806
          - 47.514817, 19.039789
          - 47.514881, 19.039796
    stepsBack:
      - manoeuvre: depart
        text: Head south through the passage
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Bem rakpart
        street: Bem rakpart
        afterMetres: 41
      - manoeuvre: right
        text: Turn right, then left to stay on Bem rakpart
        street: Bem rakpart
        afterMetres: 516
      - manoeuvre: right
        text: Turn right onto Vitéz utca
        street: Vitéz utca
        afterMetres: 675
      - manoeuvre: straight
        text: Continue onto Nagy Imre tér
        street: Nagy Imre tér
        afterMetres: 727
      - manoeuvre: straight
        text: Continue onto Vitéz utca
        street: Vitéz utca
        afterMetres: 827
