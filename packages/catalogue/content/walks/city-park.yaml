id: city-park
order: 6
title: Honey, Hot Water and a Check-up
region: Budapest, City Park
summary: A bear, a bather and an owl, by way of Heroes' Square and Vajdahunyad Castle
introduction: >
  Three ways to feel better: a pot of honey, a hot bath and a word with the doctor. The long first
  leg is the sightseeing, over Heroes' Square and past Vajdahunyad Castle. It also passes two
  miniatures that may be gone, Stalin's boots by the Museum of Ethnography and a urinal by the lake.
  Neither counts towards the walk, so treat them as a bonus.
startsAt: Damjanich utca, a few streets from City Park
endsAt: Hermina út at Bethesda utca, near Mexikói út metro station
stops:
  - statue: winnie-the-pooh
    story: >
      The first remedy is honey, and this patient is not letting go of the pot. He hangs on the
      birthplace of Frigyes Karinthy, who put the book into Hungarian and called its hero Micimackó.
    lookFor: Find the memorial plaque on Damjanich utca 27. Pooh dangles from its bottom edge.
  - statue: vilmos-zsigmondy
    via:
      - 47.511950, 19.079640 # The pavement across the road from Stalin's boots
      - 47.514880, 19.077900 # Heroes' Square
      - 47.516117, 19.081712 # The urinal, by the castle's bridge
    story: >
      The baths across the way owe their hot water to a borehole, and the borehole to this man. On
      14 September 2026 he finally got to try it for himself.
    lookFor: >
      Go along the metal railing of the garden that faces the baths, on the Kós Károly sétány side.
      He is inside one of its sections.
  - statue: dr-bubo
    story: >
      If neither honey nor hot water has helped, the doctor will see you now. The owl of the
      Hungarian cartoon opened his practice at this children's hospital in August 2026. You will
      have to wait your turn behind a very anxious rabbit.
    lookFor: Search the hospital fence where Hermina út meets Bethesda utca.
