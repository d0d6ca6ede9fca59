# Written by `npm run catalogue -- route`. To change the way, add via points to the walk.
# Worked out from map data © OpenStreetMap contributors, ODbL 1.0.
madeFor:
  - uzhhorod-svejk at 48.621410, 22.297453
  - uzhhorod-statue-of-liberty at 48.621217, 22.297856
  - uzhhorod-mykolaichyk at 48.622069, 22.298199
  - uzhhorod-jon-lord at 48.622475, 22.296944
  - uzhhorod-franz-liszt at 48.624201, 22.297312
  - uzhhorod-al-idrisi at 48.624123, 22.298010
  - a via point at 48.623275, 22.299600
  - uzhhorod-eiffel-tower at 48.622905, 22.301648
  - uzhhorod-prince-laborets at 48.621081, 22.305645
  - uzhhorod-mykola-shuhai at 48.620629, 22.303882
  - uzhhorod-chief-worm at 48.621585, 22.299434
hasSteps: true
legs:
  - steps:
      - manoeuvre: depart
        text: Head south and take the steps
        line:
          - 48.621392, 22.297427
          - 48.621279, 22.297358
          - 48.621224, 22.297387
          - 48.621226, 22.297693
          - 48.621280, 22.297742
          - 48.621260, 22.297807
          - 48.621212, 22.297771
          - 48.621194, 22.297834
          - 48.621207, 22.297866
    stepsBack:
      - manoeuvre: depart
        text: Head north and take the steps
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head north-east and take the steps
        line:
          - 48.621207, 22.297866
          - 48.621194, 22.297834
          - 48.621212, 22.297771
          - 48.621248, 22.297797
      - manoeuvre: bridge
        text: Continue onto the bridge (міст Пішохідний)
        street: міст Пішохідний
        line:
          - 48.621248, 22.297797
          - 48.621260, 22.297807
          - 48.621280, 22.297742
          - 48.621995, 22.298264
          - 48.622037, 22.298317
          - 48.622071, 22.298200
    stepsBack:
      - manoeuvre: depart
        text: Head south-west over the bridge (міст Пішохідний)
        street: міст Пішохідний
        afterMetres: 0
      - manoeuvre: steps
        text: Take the steps
        afterMetres: 102
  - steps:
      - manoeuvre: depart
        text: Head north-west along пл. Театральна
        street: пл. Театральна
        line:
          - 48.622071, 22.298200
          - 48.622190, 22.297791
      - manoeuvre: straight
        text: Continue onto наб. Незалежності
        street: наб. Незалежності
        line:
          - 48.622190, 22.297791
          - 48.622532, 22.297014
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along наб. Незалежності
        street: наб. Незалежності
        afterMetres: 0
      - manoeuvre: straight
        text: Continue onto пл. Театральна
        street: пл. Театральна
        afterMetres: 63
  - steps:
      - manoeuvre: depart
        text: Head north-east along вул. Корзо
        street: вул. Корзо
        line:
          - 48.622532, 22.297014
          - 48.622824, 22.297535
          - 48.622851, 22.297499
      - manoeuvre: left
        text: Turn left along the path
        line:
          - 48.622851, 22.297499
          - 48.623338, 22.296786
          - 48.623489, 22.296688
      - manoeuvre: slight-left
        text: Bear left along the path
        line:
          - 48.623489, 22.296688
          - 48.623495, 22.296276
      - manoeuvre: right
        text: Turn right along the path
        line:
          - 48.623495, 22.296276
          - 48.624104, 22.296564
      - manoeuvre: right
        text: Turn right onto пл. Жупанатська
        street: пл. Жупанатська
        line:
          - 48.624104, 22.296564
          - 48.624068, 22.297401
          - 48.624128, 22.297397
          - 48.624210, 22.297361
    stepsBack:
      - manoeuvre: depart
        text: Head west along пл. Жупанатська
        street: пл. Жупанатська
        afterMetres: 0
      - manoeuvre: left
        text: Turn left along the path
        afterMetres: 78
      - manoeuvre: left
        text: Turn left onto пл. Поштова
        street: пл. Поштова
        afterMetres: 149
      - manoeuvre: slight-right
        text: Bear right along the path
        afterMetres: 179
      - manoeuvre: right
        text: Turn right onto вул. Корзо
        street: вул. Корзо
        afterMetres: 273
  - steps:
      - manoeuvre: depart
        text: Head east along пл. Корятовича
        street: пл. Корятовича
        line:
          - 48.624210, 22.297361
          - 48.624128, 22.297397
          - 48.624068, 22.297401
          - 48.624045, 22.297753
          - 48.624047, 22.297851
          - 48.624091, 22.298028
    stepsBack:
      - manoeuvre: depart
        text: Head west along пл. Корятовича
        street: пл. Корятовича
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head north-east along пл. Корятовича
        street: пл. Корятовича
        line:
          - 48.624091, 22.298028
          - 48.624398, 22.298957
          - 48.624616, 22.299649
      - manoeuvre: right
        text: Turn right to stay on пл. Корятовича
        street: пл. Корятовича
        line:
          - 48.624616, 22.299649
          - 48.624324, 22.299909
      - manoeuvre: straight
        text: Continue onto вул. Олександра Духновича
        street: вул. Олександра Духновича
        line:
          - 48.624324, 22.299909
          - 48.624101, 22.300134
          - 48.623917, 22.300361
          - 48.623312, 22.301312
          - 48.623151, 22.301520
          - 48.622894, 22.301702
          - 48.622883, 22.301661
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along вул. Олександра Духновича
        street: вул. Олександра Духновича
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto пл. Корятовича
        street: пл. Корятовича
        afterMetres: 249
  - steps:
      - manoeuvre: depart
        text: Head south-east along вул. Капітульна
        street: вул. Капітульна
        line:
          - 48.622883, 22.301661
          - 48.622894, 22.301702
          - 48.622713, 22.302081
          - 48.622683, 22.302211
          - 48.622687, 22.302326
          - 48.622706, 22.302345
          - 48.622734, 22.302792
          - 48.622496, 22.303650
          - 48.622264, 22.304086
          - 48.622118, 22.304268
          - 48.621956, 22.304412
          - 48.621558, 22.304711
          - 48.621086, 22.305651
    stepsBack:
      - manoeuvre: depart
        text: Head north-west along вул. Капітульна
        street: вул. Капітульна
        afterMetres: 0
  - steps:
      - manoeuvre: depart
        text: Head back north-west along вул. Капітульна
        street: вул. Капітульна
        line:
          - 48.621086, 22.305651
          - 48.621066, 22.305690
          - 48.621010, 22.305625
          - 48.621412, 22.304807
      - manoeuvre: left
        text: Turn left onto вул. Замкова
        street: вул. Замкова
        line:
          - 48.621412, 22.304807
          - 48.621156, 22.304327
          - 48.621025, 22.304013
      - manoeuvre: slight-left
        text: Bear left along the path
        line:
          - 48.621025, 22.304013
          - 48.620667, 22.303943
      - manoeuvre: steps
        text: Take the steps
        line:
          - 48.620667, 22.303943
          - 48.620604, 22.303925
          - 48.620621, 22.303876
    stepsBack:
      - manoeuvre: depart
        text: Head north and take the steps
        afterMetres: 0
      - manoeuvre: straight
        text: Continue along the path
        afterMetres: 11
      - manoeuvre: slight-right
        text: Bear right onto вул. Замкова
        street: вул. Замкова
        afterMetres: 51
      - manoeuvre: right
        text: Turn right onto вул. Капітульна
        street: вул. Капітульна
        afterMetres: 124
  - steps:
      - manoeuvre: depart
        text: Head south-west along пров. Ботанічний Сад
        street: пров. Ботанічний Сад
        line:
          - 48.620621, 22.303876
          - 48.620561, 22.304052
          - 48.620493, 22.303934
          - 48.620455, 22.303784
          - 48.620316, 22.302667
          - 48.620215, 22.302478
          - 48.620057, 22.302253
          - 48.620029, 22.302157
      - manoeuvre: right
        text: Turn right onto наб. Ботанічна
        street: наб. Ботанічна
        line:
          - 48.620029, 22.302157
          - 48.620872, 22.300793
          - 48.621060, 22.300513
          - 48.621146, 22.300446
          - 48.621214, 22.300244
          - 48.621337, 22.300033
          - 48.621399, 22.299798
          - 48.621489, 22.299591
          - 48.621569, 22.299547
          - 48.621605, 22.299488
    stepsBack:
      - manoeuvre: depart
        text: Head south-east along наб. Ботанічна
        street: наб. Ботанічна
        afterMetres: 0
      - manoeuvre: left
        text: Turn left onto пров. Ботанічний Сад
        street: пров. Ботанічний Сад
        afterMetres: 267
