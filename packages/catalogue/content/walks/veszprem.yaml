id: veszprem
order: 8
title: Present, Past and Future
region: Veszprém
summary: Three figures tell the town's story, from the high street to the Séd
introduction: >
  Veszprém got three miniatures in 2020, one for each tense. A busker stands for the town as it is,
  a guard for what it was and a girl with a lion for what is to come. Meeting them in that order
  takes you through the old centre to the castle gate, then down to the stream below.
startsAt: The lower end of Kossuth Lajos utca
endsAt: The footbridge over the Séd, near the Margaret ruins
stops:
  - statue: veszprem-odon-busker
    standAt: 47.092820, 17.908830 # The middle of the street
    story: >
      Ödön is the present, and a nod to the town's street music festival. He whistles on top of a
      limestone suitcase, with a snail shell for an instrument.
    lookFor: Search the edge of the park opposite number 1, on your left going down to Hangvilla.
  - statue: veszprem-erno-guard
    via:
      - 47.092750, 17.907750 # Szabadság tér
    story: >
      Ernő is the past, on duty in the uniform of the Crown Guard. A local family firm commissioned
      him, and the public voted on his name.
    lookFor: He is 30 cm of bronze at the foot of the eastern pillar of Heroes' Gate.
  - statue: veszprem-leonora
    story: >
      LeoNóra is the future. The girl recalls St Margaret, who spent her childhood here, and her
      lion points the way to the zoo.
    lookFor: A bronze girl and a limestone lion, 36 cm long, on the parapet of the footbridge.
