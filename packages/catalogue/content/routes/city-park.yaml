# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - winnie-the-pooh at 47.507679, 19.078633
  - a via point at 47.511950, 19.079640
  - a via point at 47.514880, 19.077900
  - a via point at 47.516117, 19.081712
  - vilmos-zsigmondy at 47.517695, 19.082479
  - dr-bubo at 47.517375, 19.087522
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head north-east along Damjanich utca
        street: Damjanich utca
        line:
          - 47.507781, 19.078532
          - 47.509523, 19.082383
      - manoeuvre: left
        text: Turn left onto Dózsa György út
        street: Dózsa György út
        line:
          - 47.509523, 19.082383
          - 47.510244, 19.081551
          - 47.511030, 19.080661
          - 47.511270, 19.080409
          - 47.512625, 19.078869
          - 47.513411, 19.077947
          - 47.513831, 19.077469
      - manoeuvre: right
        text: Turn right onto Hősök tere
        street: Hősök tere
        line:
          - 47.513831, 19.077469
          - 47.514031, 19.077861
      - manoeuvre: left
        text: Turn left to stay on Hősök tere
        street: Hősök tere
        line:
          - 47.514031, 19.077861
          - 47.514183, 19.077678
          - 47.514262, 19.077689
          - 47.514295, 19.077732
          - 47.514523, 19.077415
      - manoeuvre: right
        text: Turn right along the path
        line:
          - 47.514523, 19.077415
          - 47.515154, 19.078376
          - 47.515172, 19.078354
          - 47.515291, 19.078531
          - 47.515342, 19.078456
          - 47.515465, 19.078644
          - 47.515491, 19.078714
          - 47.515549, 19.078735
          - 47.515552, 19.078837
          - 47.515567, 19.078875
      - manoeuvre: bridge
        text: Continue onto the bridge (Zielinski híd)
        street: Zielinski híd
        line:
          - 47.515567, 19.078875
          - 47.516030, 19.079878
      - manoeuvre: right
        text: Turn right onto Vázsonyi Vilmos sétány
        street: Vázsonyi Vilmos sétány
        line:
          - 47.516030, 19.079878
          - 47.516059, 19.079937
          - 47.515896, 19.080103
          - 47.515726, 19.080307
          - 47.515665, 19.080409
          - 47.515628, 19.080500
          - 47.515607, 19.080607
      - manoeuvre: slight-left
        text: Bear left to stay on Vázsonyi Vilmos sétány
        street: Vázsonyi Vilmos sétány
        line:
          - 47.515607, 19.080607
          - 47.515607, 19.080693
          - 47.515617, 19.080779
          - 47.515657, 19.080924
          - 47.515809, 19.081283
          - 47.515886, 19.081439
          - 47.515976, 19.081594
          - 47.516034, 19.081653
          - 47.516116, 19.081714
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.516116, 19.081714
          - 47.516194, 19.081771
          - 47.516346, 19.081857
          - 47.516480, 19.081911
          - 47.516527, 19.081970
          - 47.516563, 19.082034
          - 47.516625, 19.082184
          - 47.516643, 19.082174
      - manoeuvre: left
        text: Turn left onto Konrad Adenauer út
        street: Konrad Adenauer út
        line:
          - 47.516643, 19.082174
          - 47.516697, 19.082136
          - 47.516762, 19.082115
          - 47.516820, 19.081814
      - manoeuvre: sharp-right
        text: Turn sharp right onto Kós Károly sétány
        street: Kós Károly sétány
        line:
          - 47.516820, 19.081814
          - 47.516943, 19.082125
          - 47.517262, 19.082812
      - manoeuvre: left
        text: Turn left along the path
        line:
          - 47.517262, 19.082812
          - 47.517375, 19.082651
          - 47.517632, 19.082479
          - 47.517693, 19.082464
    stepsBack:
      - manoeuvre: depart
        text: Head south along the path
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Kós Károly sétány
        street: Kós Károly sétány
        afterMetres: 56
      - manoeuvre: left
        text: Turn left, then right along the path
        afterMetres: 145
      - manoeuvre: straight
        text: Continue onto Vázsonyi Vilmos sétány
        street: Vázsonyi Vilmos sétány
        afterMetres: 255
      - manoeuvre: slight-right
        text: Bear right to stay on Vázsonyi Vilmos sétány
        street: Vázsonyi Vilmos sétány
        afterMetres: 359
      - manoeuvre: bridge
        text: Turn left onto the bridge (Zielinski híd)
        street: Zielinski híd
        afterMetres: 438
      - manoeuvre: straight
        text: Continue along the path
        afterMetres: 529
      - manoeuvre: left
        text: Turn left onto Hősök tere
        street: Hősök tere
        afterMetres: 702
      - manoeuvre: right
        text: Turn right to stay on Hősök tere
        street: Hősök tere
        afterMetres: 772
      - manoeuvre: left
        text: Turn left onto Dózsa György út
        street: Dózsa György út
        afterMetres: 809
      - manoeuvre: right
        text: Turn right onto Damjanich utca
        street: Damjanich utca
        afterMetres: 1414
  - steps:
      - manoeuvre: depart
        text: Head back south along the path
        line:
          - 47.517693, 19.082464
          - 47.517632, 19.082479
          - 47.517375, 19.082651
      - manoeuvre: left
        text: Turn left onto Kós Károly sétány
        street: Kós Károly sétány
        line:
          - 47.517375, 19.082651
          - 47.517686, 19.083365
          - 47.518132, 19.084432
          - 47.518266, 19.084716
          - 47.518320, 19.084867
          - 47.518570, 19.085435
          - 47.518632, 19.085548
      - manoeuvre: right
        text: Turn right onto Hermina út
        street: Hermina út
        line:
          - 47.518632, 19.085548
          - 47.518567, 19.085644
          - 47.518505, 19.085805
          - 47.517364, 19.087506
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along Hermina út
        street: Hermina út
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Kós Károly sétány
        street: Kós Károly sétány
        afterMetres: 204
      - manoeuvre: right
        text: Turn right along the path
        afterMetres: 463
