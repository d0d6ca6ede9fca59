# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - mekk-elek at 47.506803, 19.025449
  - buda-dog-market at 47.507168, 19.031716
  - paddington-and-bear at 47.509062, 19.035873
  - wind-up-trabant at 47.514878, 19.039494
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
          - 47.507809, 19.033991
          - 47.507885, 19.034001
          - 47.507874, 19.034178
      - manoeuvre: left
        text: Turn left onto Fazekas utca
        street: Fazekas utca
        line:
          - 47.507874, 19.034178
          - 47.509121, 19.034398
      - manoeuvre: right
        text: Turn right onto Vitéz utca
        street: Vitéz utca
        line:
          - 47.509121, 19.034398
          - 47.509019, 19.035680
      - manoeuvre: left
        text: Turn left onto Medve utca
        street: Medve utca
        line:
          - 47.509019, 19.035680
          - 47.509164, 19.035686
          - 47.509160, 19.035878
    stepsBack:
      - manoeuvre: depart
        text: Head south along Medve utca
        street: Medve utca
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Vitéz utca
        street: Vitéz utca
        afterMetres: 31
      - manoeuvre: left
        text: Turn left onto Fazekas utca
        street: Fazekas utca
        afterMetres: 127
      - manoeuvre: right
        text: Turn right onto Csalogány utca
        street: Csalogány utca
        afterMetres: 267
      - manoeuvre: left
        text: Turn left onto Kapás utca
        street: Kapás utca
        afterMetres: 394
      - manoeuvre: right
        text: Turn right onto Hattyú utca
        street: Hattyú utca
        afterMetres: 475
  - steps:
      - manoeuvre: depart
        text: Head east along Vitéz utca
        street: Vitéz utca
        line:
          - 47.509160, 19.035878
          - 47.509135, 19.037043
      - manoeuvre: left
        text: Turn left onto Gyorskocsi utca
        street: Gyorskocsi utca
        line:
          - 47.509135, 19.037043
          - 47.510077, 19.037021
      - manoeuvre: right
        text: Turn right onto Kacsa utca
        street: Kacsa utca
        line:
          - 47.510077, 19.037021
          - 47.510132, 19.038148
          - 47.510143, 19.038196
          - 47.510172, 19.038244
          - 47.510186, 19.038352
          - 47.510208, 19.038346
          - 47.510306, 19.039114
      - manoeuvre: left
        text: Turn left onto Bem rakpart
        street: Bem rakpart
        line:
          - 47.510306, 19.039114
          - 47.511701, 19.039140
      - manoeuvre: straight
        text: Continue onto Angelo Rotta rakpart
        street: Angelo Rotta rakpart
        line:
          - 47.511701, 19.039140
          - 47.511690, 19.039457
          - 47.511715, 19.039473
          - 47.512165, 19.039505
          - 47.512353, 19.039532
          - 47.513335, 19.039741
          - 47.513965, 19.039816
      - manoeuvre: straight
        text: Continue onto Bem rakpart
        street: Bem rakpart
        line:
          - 47.513965, 19.039816
          - 47.513976, 19.039800
          - 47.513976, 19.039773
          - 47.513965, 19.039773
          - 47.513987, 19.039553
          - 47.514056, 19.039559
          - 47.514277, 19.039548
          - 47.514512, 19.039559
          - 47.514878, 19.039533
    stepsBack:
      - manoeuvre: depart
        text: Head south along Árpád fejedelem útja
        street: Árpád fejedelem útja
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Bem rakpart
        street: Bem rakpart
        afterMetres: 41
      - manoeuvre: straight
        text: Continue onto Angelo Rotta rakpart
        street: Angelo Rotta rakpart
        afterMetres: 121
      - manoeuvre: straight
        text: Continue onto Bem rakpart
        street: Bem rakpart
        afterMetres: 400
      - manoeuvre: right
        text: Turn right onto Kacsa utca
        street: Kacsa utca
        afterMetres: 555
      - manoeuvre: left
        text: Turn left onto Gyorskocsi utca
        street: Gyorskocsi utca
        afterMetres: 718
      - manoeuvre: right
        text: Turn right onto Vitéz utca
        street: Vitéz utca
        afterMetres: 822
