id: south-bank
order: 7
title: From the Concert to the Circus
region: Budapest, South Bank
summary: From the concert hall over Rákóczi Bridge to the bay at Kopaszi-gát
introduction: >
  A short outing at the south end of the city, with a show at either end. It opens with a miniature
  that you listen to, crosses the Danube to a hunter with a heavy load, and closes in a riverside
  park, where the circus is having its break.
startsAt: The main entrance of Müpa, the concert hall
endsAt: The amphitheatre on Kopaszi-gát
stops:
  - statue: headphones
    story: >
      This concert needs no ticket. The hall was given these headphones when it turned 18, in March
      2023, and they work: lean in, and you will hear one of 15 pieces that play in turn.
    lookFor: >
      Check the ends of the steel handrails on the steps to the main entrance. We take that to be
      the front that faces the National Theatre.
  - statue: footprint
    story: >
      You came on foot, which suits this stop. A Khanty hunter carries home one deer on his own
      shoulders, and people read him as a comment on our ecological footprint. Could you carry
      everything that you use?
    lookFor: >
      Look for a rocky base in the strip of grass by the Infopark building, towards Pázmány Péter
      sétány.
  - statue: leo-and-fred
    story: >
      The cartoon lion and his trainer have a whole amphitheatre to perform in, and have chosen to
      rest by their wagon instead. Take a seat and do the same.
    lookFor: Follow the top concrete step of the amphitheatre, and look for a little circus caravan.
