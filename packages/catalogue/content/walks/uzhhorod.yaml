id: uzhhorod
order: 10
title: Where It All Began
region: Uzhhorod, Ukraine
summary: Both banks of the Uzh and the old town. Check travel advice for Ukraine first
introduction: >
  Check your government's travel advice for Ukraine before you plan this walk. Uzhhorod had its
  first miniature in 2010, six years before Budapest, and now they line the railings on both sides
  of the river. You cross the footbridge to the one that started it, go through the old town up to
  the castle, and come back to the water for a worm you may have met before.
startsAt: Kyivska Embankment, by the south end of the footbridge
endsAt: The embankment by the Philharmonic, near Teatralna Square
stops:
  - statue: uzhhorod-svejk
    story: >
      Hašek's good soldier has found a quiet posting, with a river to watch and a dumpling to eat.
      The writer's grandson unveiled him, as a token of friendship between Czechs and Ukrainians.
    lookFor: He sits on an old stretch of the railing, one that has wartime bullet marks.
  - statue: uzhhorod-statue-of-liberty
    story: >
      A regatta of home-built boats needs a lighthouse to match. This one weighs about 4 kg, and
      her torch really lights.
    lookFor: >
      She is on the footbridge railing, at the Petőfi Square end. On a holiday she may be in
      costume.
  - statue: uzhhorod-mykolaichyk
    story: >
      Every other miniature in town came after this one. St Nicholas's helper was unveiled on
      19 December 2010. Rub his nose and make a wish: finding the rest would be a good one.
    lookFor: >
      Look for his hat on the riverside railing. The liner Carpathia is only a few metres from him.
  - statue: uzhhorod-jon-lord
    story: >
      Fans went round the bars collecting coins so that the co-founder of Deep Purple could sit by
      the Uzh. That figure was lost, and Roman Murnyk made the one that you see.
    lookFor: Long hair, flares and headphones, on the railing where the lime avenue begins.
  - statue: uzhhorod-franz-liszt
    story: >
      This Liszt cannot keep still. A storm took him in 2012, railing and all, and he was found
      again. In January 2017 he vanished, so this is a new figure. The Liszt at Budapest's airport
      was modelled on him.
    lookFor: Search Zhupanatska Square around the pin for a small man with a suitcase.
  - statue: uzhhorod-al-idrisi
    story: >
      Anyone who is following a map should stop for this man. He drew them for Roger II of Sicily,
      and his work is said to be the first to mention Uzhhorod at all.
    lookFor: He sits at a little table, opposite the Kobzar bookshop.
  - statue: uzhhorod-eiffel-tower
    via:
      - 48.623275, 22.299600 # Voloshyna Street, past Mozart's courtyard
    story: >
      With New York at the footbridge and Paris by the cathedral, you can see the world here in half
      an hour. The tower went up for the French culture days of 2015, with the French consul looking
      on.
    lookFor: Find an old street lamp near the cathedral. The tower is fixed to it.
  - statue: uzhhorod-prince-laborets
    story: >
      Legend gives this prince the credit for both the fortress and the town below it, and then a
      bad end: he was caught and hanged by a river, which has had his name ever since.
    lookFor: Look for a sword stuck in the castle wall near the entrance. He is roped to its hilt.
  - statue: uzhhorod-mykola-shuhai
    story: >
      The prince has the castle, and the outlaw has the street below it. Was Shuhai a bandit, or the
      Robin Hood of the Carpathians? Ivan Olbracht made him the hero of a novel in 1933, and the
      street is named after Olbracht.
    lookFor: Try the railing at the Pid Zamkom café.
  - statue: uzhhorod-chief-worm
    story: >
      This is where the story moves on to Budapest, whose first miniature was this worm's younger
      twin. Anglers rub the elder's nose for luck.
    lookFor: He hides behind a railing post, near the steps down to the river.
