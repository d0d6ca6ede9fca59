# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - dead-squirrel at 47.512671, 19.048969
  - a via point at 47.509900, 19.047400
  - ushanka-returns at 47.509357, 19.045336
  - a via point at 47.506200, 19.047470
  - lunar-rover at 47.505784, 19.052240
  - axe at 47.505012, 19.049993
  - kermit at 47.503881, 19.050233
  - money-blower at 47.503408, 19.052584
  - a via point at 47.501200, 19.052880
  - a via point at 47.500450, 19.050500
  - a via point at 47.501100, 19.048300
  - pinocchio at 47.500769, 19.046013, seen from 47.500700, 19.046240
  - dirty-fred at 47.500170, 19.045980
  - a via point at 47.500610, 19.047000
  - a via point at 47.499600, 19.047700
  - balloon-dog at 47.497368, 19.047444
  - mr-beans-teddy at 47.497455, 19.051484
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south along Falk Miksa utca
        street: Falk Miksa utca
        line:
          - 47.512697, 19.048990
          - 47.512741, 19.048871
          - 47.509809, 19.047879
      - manoeuvre: right
        text: Turn right onto Markó utca
        street: Markó utca
        line:
          - 47.509809, 19.047879
          - 47.510081, 19.046162
          - 47.510117, 19.046077
          - 47.510125, 19.046018
          - 47.510154, 19.045975
      - manoeuvre: left
        text: Turn left onto Széchenyi rakpart
        street: Széchenyi rakpart
        line:
          - 47.510154, 19.045975
          - 47.510125, 19.045900
          - 47.510125, 19.045835
          - 47.510088, 19.045824
          - 47.510070, 19.045749
          - 47.510038, 19.045733
          - 47.509327, 19.045566
    stepsBack:
      - manoeuvre: depart
        text: Head north along Széchenyi rakpart
        street: Széchenyi rakpart
        afterMetres: 0
      - manoeuvre: right
        text: Turn right onto Markó utca
        street: Markó utca
        afterMetres: 84
      - manoeuvre: left
        text: Turn left onto Falk Miksa utca
        street: Falk Miksa utca
        afterMetres: 254
  - steps:
      - manoeuvre: depart
        text: Head south along Kossuth Lajos tér
        street: Kossuth Lajos tér
        line:
          - 47.509327, 19.045566
          - 47.509048, 19.045486
          - 47.508893, 19.045486
      - manoeuvre: left
        text: Turn left to stay on Kossuth Lajos tér
        street: Kossuth Lajos tér
        line:
          - 47.508893, 19.045486
          - 47.508871, 19.045481
          - 47.508860, 19.045524
          - 47.508715, 19.045481
          - 47.508697, 19.045728
          - 47.508646, 19.045717
          - 47.508614, 19.045953
          - 47.508592, 19.046216
      - manoeuvre: steps
        text: Take the steps
        line:
          - 47.508592, 19.046216
          - 47.508577, 19.046382
      - manoeuvre: straight
        text: Continue onto Kossuth Lajos tér
        street: Kossuth Lajos tér
        line:
          - 47.508577, 19.046382
          - 47.508487, 19.046527
          - 47.508411, 19.047455
      - manoeuvre: right
        text: Turn right to stay on Kossuth Lajos tér
        street: Kossuth Lajos tér
        line:
          - 47.508411, 19.047455
          - 47.507349, 19.047503
          - 47.506588, 19.047509
          - 47.505885, 19.047552
      - manoeuvre: left
        text: Turn left to stay on Kossuth Lajos tér
        street: Kossuth Lajos tér
        line:
          - 47.505885, 19.047552
          - 47.505849, 19.047750
          - 47.505780, 19.047965
      - manoeuvre: straight
        text: Continue onto Vértanúk tere
        street: Vértanúk tere
        line:
          - 47.505780, 19.047965
          - 47.505816, 19.048013
          - 47.505834, 19.048008
          - 47.505947, 19.048952
      - manoeuvre: straight
        text: Continue onto Báthory utca
        street: Báthory utca
        line:
          - 47.505947, 19.048952
          - 47.505889, 19.049097
          - 47.505932, 19.049424
          - 47.506160, 19.051597
      - manoeuvre: right
        text: Turn right onto Hold utca
        street: Hold utca
        line:
          - 47.506160, 19.051597
          - 47.505965, 19.051666
          - 47.505870, 19.051784
      - manoeuvre: slight-left
        text: Bear left to stay on Hold utca
        street: Hold utca
        line:
          - 47.505870, 19.051784
          - 47.505816, 19.051881
          - 47.505773, 19.052101
          - 47.505760, 19.052235
    stepsBack:
      - manoeuvre: depart
        text: Head west along Hold utca
        street: Hold utca
        afterMetres: 0
      - manoeuvre: slight-right
        text: Bear right to stay on Hold utca
        street: Hold utca
        afterMetres: 37
      - manoeuvre: left
        text: Turn left onto Báthory utca
        street: Báthory utca
        afterMetres: 73
      - manoeuvre: straight
        text: Continue onto Vértanúk tere
        street: Vértanúk tere
        afterMetres: 263
      - manoeuvre: right
        text: Turn right onto Kossuth Lajos tér
        street: Kossuth Lajos tér
        afterMetres: 388
      - manoeuvre: left
        text: Turn left to stay on Kossuth Lajos tér
        street: Kossuth Lajos tér
        afterMetres: 669
      - manoeuvre: steps
        text: Take the steps
        afterMetres: 754
      - manoeuvre: straight
        text: Continue onto Kossuth Lajos tér
        street: Kossuth Lajos tér
        afterMetres: 767
      - manoeuvre: right
        text: Turn right to stay on Kossuth Lajos tér
        street: Kossuth Lajos tér
        afterMetres: 852
  - steps:
      - manoeuvre: depart
        text: Head back west along Hold utca
        street: Hold utca
        line:
          - 47.505760, 19.052235
          - 47.505773, 19.052101
          - 47.505816, 19.051881
          - 47.505870, 19.051784
      - manoeuvre: left
        text: Turn left onto Aulich utca
        street: Aulich utca
        line:
          - 47.505870, 19.051784
          - 47.504997, 19.050797
      - manoeuvre: right
        text: Turn right onto Szabadság tér
        street: Szabadság tér
        line:
          - 47.504997, 19.050797
          - 47.505052, 19.050685
          - 47.505080, 19.050604
          - 47.505113, 19.050416
      - manoeuvre: slight-left
        text: Bear left to stay on Szabadság tér
        street: Szabadság tér
        line:
          - 47.505113, 19.050416
          - 47.505109, 19.050223
          - 47.505095, 19.050111
          - 47.505052, 19.049960
    stepsBack:
      - manoeuvre: depart
        text: Head east along Szabadság tér
        street: Szabadság tér
        afterMetres: 0
      - manoeuvre: slight-right
        text: Bear right to stay on Szabadság tér
        street: Szabadság tér
        afterMetres: 35
      - manoeuvre: left
        text: Turn left onto Aulich utca
        street: Aulich utca
        afterMetres: 67
      - manoeuvre: right
        text: Turn right onto Hold utca
        street: Hold utca
        afterMetres: 189
  - steps:
      - manoeuvre: depart
        text: Head south-east along Szabadság tér
        street: Szabadság tér
        line:
          - 47.505052, 19.049960
          - 47.505030, 19.049901
          - 47.504983, 19.049816
          - 47.504914, 19.049724
          - 47.504754, 19.050035
      - manoeuvre: slight-right
        text: Bear right to stay on Szabadság tér
        street: Szabadság tér
        line:
          - 47.504754, 19.050035
          - 47.504657, 19.049960
          - 47.504544, 19.049955
          - 47.504435, 19.050025
          - 47.504367, 19.050148
          - 47.503882, 19.050248
    stepsBack:
      - manoeuvre: depart
        text: Head north along Szabadság tér
        street: Szabadság tér
        afterMetres: 0
      - manoeuvre: slight-left
        text: Bear left to stay on Szabadság tér
        street: Szabadság tér
        afterMetres: 104
  - steps:
      - manoeuvre: depart
        text: Head south along Szabadság tér
        street: Szabadság tér
        line:
          - 47.503882, 19.050248
          - 47.503348, 19.050363
      - manoeuvre: left
        text: Turn left to stay on Szabadság tér
        street: Szabadság tér
        line:
          - 47.503348, 19.050363
          - 47.503403, 19.050899
      - manoeuvre: right
        text: Turn right, then left to stay on Szabadság tér
        street: Szabadság tér
        line:
          - 47.503403, 19.050899
          - 47.503145, 19.050953
          - 47.503178, 19.051232
          - 47.503203, 19.051355
          - 47.503192, 19.051484
          - 47.503294, 19.052519
          - 47.503341, 19.052616
          - 47.503367, 19.052651
    stepsBack:
      - manoeuvre: depart
        text: Head west along Szabadság tér
        street: Szabadság tér
        afterMetres: 0
      - manoeuvre: right
        text: Turn right, then left to stay on Szabadság tér
        street: Szabadság tér
        afterMetres: 132
      - manoeuvre: right
        text: Turn right to stay on Szabadság tér
        street: Szabadság tér
        afterMetres: 202
  - steps:
      - manoeuvre: depart
        text: Head south along Hercegprímás utca
        street: Hercegprímás utca
        line:
          - 47.503367, 19.052651
          - 47.503341, 19.052616
          - 47.503294, 19.052519
          - 47.502363, 19.052723
          - 47.500844, 19.053077
      - manoeuvre: right
        text: Turn right onto Szent István tér
        street: Szent István tér
        line:
          - 47.500844, 19.053077
          - 47.500735, 19.052047
      - manoeuvre: straight
        text: Continue onto Zrínyi utca
        street: Zrínyi utca
        line:
          - 47.500735, 19.052047
          - 47.500580, 19.052074
          - 47.500518, 19.051044
          - 47.500358, 19.049381
      - manoeuvre: right
        text: Turn right onto Nádor utca
        street: Nádor utca
        line:
          - 47.500358, 19.049381
          - 47.501196, 19.049199
      - manoeuvre: left
        text: Turn left onto Vigyázó Ferenc utca
        street: Vigyázó Ferenc utca
        line:
          - 47.501196, 19.049199
          - 47.500985, 19.047187
          - 47.501040, 19.047166
          - 47.500953, 19.046264
      - manoeuvre: slight-left
        text: Bear left along the path
        line:
          - 47.500953, 19.046264
          - 47.500822, 19.046178
          - 47.500701, 19.046246
    stepsBack:
      - manoeuvre: depart
        text: Head north-east along the path
        afterMetres: 0
      - manoeuvre: slight-right
        text: Bear right along the path
        afterMetres: 30
      - manoeuvre: straight
        text: Continue onto Vigyázó Ferenc utca
        street: Vigyázó Ferenc utca
        afterMetres: 71
      - manoeuvre: right
        text: Turn right onto Nádor utca
        street: Nádor utca
        afterMetres: 258
      - manoeuvre: left
        text: Turn left onto Zrínyi utca
        street: Zrínyi utca
        afterMetres: 352
      - manoeuvre: straight
        text: Continue onto Szent István tér
        street: Szent István tér
        afterMetres: 556
      - manoeuvre: left
        text: Turn left onto Hercegprímás utca
        street: Hercegprímás utca
        afterMetres: 652
  - steps:
      - manoeuvre: depart
        text: Head south-west and take the steps
        line:
          - 47.500701, 19.046246
          - 47.500786, 19.046200
          - 47.500775, 19.046162
      - manoeuvre: straight
        text: Continue along the path
        line:
          - 47.500775, 19.046162
          - 47.500743, 19.046028
          - 47.500645, 19.046087
          - 47.500587, 19.045835
          - 47.500587, 19.045765
      - manoeuvre: left
        text: Turn left onto Id. Antall József rakpart
        street: Id. Antall József rakpart
        line:
          - 47.500587, 19.045765
          - 47.500160, 19.045914
    stepsBack:
      - manoeuvre: depart
        text: Head north along Id. Antall József rakpart
        street: Id. Antall József rakpart
        afterMetres: 0
      - manoeuvre: right
        text: Turn right along the path
        afterMetres: 49
      - manoeuvre: steps
        text: Take the steps
        afterMetres: 97
  - steps:
      - manoeuvre: depart
        text: Head back north along Id. Antall József rakpart
        street: Id. Antall József rakpart
        line:
          - 47.500160, 19.045914
          - 47.500587, 19.045765
      - manoeuvre: right
        text: Turn right along the path
        line:
          - 47.500587, 19.045765
          - 47.500587, 19.045835
          - 47.500645, 19.046087
          - 47.500743, 19.046028
          - 47.500786, 19.046200
      - manoeuvre: right
        text: Turn right onto Széchenyi István tér
        street: Széchenyi István tér
        line:
          - 47.500786, 19.046200
          - 47.500474, 19.046350
      - manoeuvre: left
        text: Turn left to stay on Széchenyi István tér
        street: Széchenyi István tér
        line:
          - 47.500474, 19.046350
          - 47.500518, 19.046554
          - 47.500561, 19.046634
          - 47.500601, 19.046822
          - 47.500619, 19.046962
          - 47.500612, 19.047096
          - 47.500590, 19.047198
          - 47.500605, 19.047278
      - manoeuvre: right
        text: Turn right to stay on Széchenyi István tér
        street: Széchenyi István tér
        line:
          - 47.500605, 19.047278
          - 47.499963, 19.047461
          - 47.499713, 19.047568
          - 47.499550, 19.047659
          - 47.499202, 19.047927
          - 47.499086, 19.048008
          - 47.498952, 19.048083
      - manoeuvre: slight-right
        text: Bear right to stay on Széchenyi István tér
        street: Széchenyi István tér
        line:
          - 47.498952, 19.048083
          - 47.498840, 19.048088
          - 47.498767, 19.048072
          - 47.498684, 19.048002
      - manoeuvre: slight-right
        text: Bear right to stay on Széchenyi István tér
        street: Széchenyi István tér
        line:
          - 47.498684, 19.048002
          - 47.498561, 19.047782
          - 47.498485, 19.047579
      - manoeuvre: slight-left
        text: Bear left onto Eötvös tér
        street: Eötvös tér
        line:
          - 47.498485, 19.047579
          - 47.498416, 19.047520
          - 47.498365, 19.047493
          - 47.498322, 19.047487
          - 47.498296, 19.047503
          - 47.498278, 19.047444
          - 47.498235, 19.047471
          - 47.498162, 19.047225
          - 47.497836, 19.047214
          - 47.497658, 19.047305
      - manoeuvre: straight
        text: Continue onto Belgrád rakpart
        street: Belgrád rakpart
        line:
          - 47.497658, 19.047305
          - 47.497503, 19.047380
          - 47.497372, 19.047457
    stepsBack:
      - manoeuvre: depart
        text: Head north along Belgrád rakpart
        street: Belgrád rakpart
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Eötvös tér
        street: Eötvös tér
        afterMetres: 34
      - manoeuvre: slight-right
        text: Bear right onto Széchenyi István tér
        street: Széchenyi István tér
        afterMetres: 144
      - manoeuvre: slight-left
        text: Bear left to stay on Széchenyi István tér
        street: Széchenyi István tér
        afterMetres: 183
      - manoeuvre: slight-left
        text: Bear left to stay on Széchenyi István tér
        street: Széchenyi István tér
        afterMetres: 214
      - manoeuvre: left
        text: Turn left to stay on Széchenyi István tér
        street: Széchenyi István tér
        afterMetres: 409
      - manoeuvre: right
        text: Turn right to stay on Széchenyi István tér
        street: Széchenyi István tér
        afterMetres: 483
      - manoeuvre: left
        text: Turn left along the path
        afterMetres: 519
      - manoeuvre: left
        text: Turn left onto Id. Antall József rakpart
        street: Id. Antall József rakpart
        afterMetres: 570
  - steps:
      - manoeuvre: depart
        text: Head south along Belgrád rakpart
        street: Belgrád rakpart
        line:
          - 47.497372, 19.047457
          - 47.496680, 19.047863
      - manoeuvre: left
        text: Turn left onto Wekerle Sándor utca
        street: Wekerle Sándor utca
        line:
          - 47.496680, 19.047863
          - 47.496868, 19.048507
          - 47.497169, 19.049386
          - 47.497231, 19.049429
      - manoeuvre: right
        text: Turn right onto Dorottya utca
        street: Dorottya utca
        line:
          - 47.497231, 19.049429
          - 47.497184, 19.049526
          - 47.496756, 19.049950
      - manoeuvre: left
        text: Turn left onto Vörösmarty tér
        street: Vörösmarty tér
        line:
          - 47.496756, 19.049950
          - 47.497060, 19.050701
          - 47.497151, 19.050679
          - 47.497176, 19.050894
      - manoeuvre: straight
        text: Continue onto Harmincad utca
        street: Harmincad utca
        line:
          - 47.497176, 19.050894
          - 47.497314, 19.050862
          - 47.497394, 19.051501
    stepsBack:
      - manoeuvre: depart
        text: Head west along Harmincad utca
        street: Harmincad utca
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Vörösmarty tér
        street: Vörösmarty tér
        afterMetres: 49
      - manoeuvre: right
        text: Turn right onto Dorottya utca
        street: Dorottya utca
        afterMetres: 157
      - manoeuvre: left
        text: Turn left onto Wekerle Sándor utca
        street: Wekerle Sándor utca
        afterMetres: 223
      - manoeuvre: right
        text: Turn right onto Belgrád rakpart
        street: Belgrád rakpart
        afterMetres: 357
