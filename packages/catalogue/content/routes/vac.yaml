# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - vac-morzsa-and-hen at 47.782337, 19.132934, seen from 47.782305, 19.132780
  - vac-slingshot at 47.779650, 19.126133
  - vac-maria-theresa at 47.783579, 19.122246
hasSteps: false
legs:
  - steps:
      - manoeuvre: depart
        text: Head south-west along Széchenyi utca
        street: Széchenyi utca
        line:
          - 47.782306, 19.132778
          - 47.782272, 19.132755
          - 47.782222, 19.132674
          - 47.781897, 19.132411
          - 47.781288, 19.131859
          - 47.781205, 19.131800
          - 47.781133, 19.131660
          - 47.780672, 19.131001
          - 47.780585, 19.130968
          - 47.780524, 19.130861
          - 47.780517, 19.130824
          - 47.780383, 19.130716
          - 47.780434, 19.130555
          - 47.779897, 19.129885
          - 47.779594, 19.129488
          - 47.778830, 19.128571
          - 47.778556, 19.128206
          - 47.778584, 19.128168
          - 47.778429, 19.127916
      - manoeuvre: right
        text: Turn right onto Március 15. tér
        street: Március 15. tér
        line:
          - 47.778429, 19.127916
          - 47.778635, 19.127524
          - 47.778981, 19.127047
          - 47.778970, 19.127031
          - 47.778992, 19.126999
          - 47.779006, 19.127015
          - 47.779161, 19.126790
          - 47.779547, 19.126269
          - 47.779661, 19.126157
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Március 15. tér
        street: Március 15. tér
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto Széchenyi utca
        street: Széchenyi utca
        afterMetres: 194
  - steps:
      - manoeuvre: depart
        text: Head north-west along Március 15. tér
        street: Március 15. tér
        line:
          - 47.779661, 19.126157
          - 47.779911, 19.125910
          - 47.779954, 19.125894
          - 47.780163, 19.125701
      - manoeuvre: straight
        text: Continue onto Köztársaság út
        street: Köztársaság út
        line:
          - 47.780163, 19.125701
          - 47.780282, 19.125593
          - 47.780344, 19.125577
          - 47.780816, 19.125132
          - 47.781540, 19.124483
          - 47.781728, 19.124300
          - 47.781778, 19.124241
          - 47.781739, 19.124161
          - 47.781901, 19.124005
          - 47.783566, 19.122219
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along Köztársaság út
        street: Köztársaság út
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto Március 15. tér
        street: Március 15. tér
        afterMetres: 468
