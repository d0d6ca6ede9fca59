id: storybook-buda
order: 5
title: Storybook Buda
region: Budapest, Buda
summary: A short hunt for children, with a goat, puppies, two bears and a toy car
introduction: >
  Four stops, each with a story to tell on the way to the next. Meet a goat who is no good at his
  job, count the king's dogs, find the bears of Bear Street and finish by the river at a car with
  a clockwork key. Read out what to look for, and let the youngest hunter search first.
startsAt: Széll Kálmán tér, at the stairs towards the castle
endsAt: The Buda foot of Margaret Bridge
stops:
  - statue: mekk-elek
    story: >
      Would you let a goat mend your roof? Better not this one. Mekk Elek is the handyman of a
      Hungarian puppet series, and he bungles every job. Even staying put was too much for him: the
      first statue was stolen in 2018, so the one you see is nicknamed 2.0.
    lookFor: >
      Turn left from the metro exit, go over the crossing and search the foot of the stairs. His
      sign hints at the square's old name, Moscow Square.
  - statue: buda-dog-market
    story: >
      King Matthias, out in disguise, saw a rich farmer refuse to lend a poor one his oxen. So he
      told the poor man to buy all the dogs he could and bring them to Buda. There the king paid
      handsomely for one, his lords did the same, and the man went home wealthy. At once the rich
      farmer spent everything he had on dogs. But nobody wanted them. "There was a dog market in
      Buda only once," he was told, and Hungarians still say so of luck that will not come twice.
    lookFor: >
      Four pieces are spread along the stone parapet of the little park. Can you find the puli, the
      vizsla, the basket of puppies and the king's portrait?
  - statue: paddington-and-bear
    via:
      - 47.508500, 19.035620 # Medve utca
    story: >
      Medve utca means Bear Street, and one Christmas Eve two bears moved in. Paddington is
      British; the one whose belly he sits on is Russian, from Masha and the Bear.
    lookFor: Check the guard rails around the trees at the corner of Vitéz utca.
  - statue: wind-up-trabant
    via:
      - 47.509080, 19.038500 # Vitéz utca
      - 47.510800, 19.039550 # The promenade
      - 47.514700, 19.039790 # Under the bridge, without steps
    standAt: 47.514880, 19.039800 # On the promenade, not in the road
    story: >
      The Trabant was the people's car of East Germany. This one is a clockwork toy carved from
      limestone, and however much you wound it, it would go nowhere. Can you see why?
    lookFor: It is on the stone parapet of the promenade, with a key in its side and no wheels.
