id: city-centre
order: 2
title: Small Jokes, Grand Buildings
region: Budapest, City Centre
summary: From Parliament past the National Bank to the Danube promenade
introduction: >
  Parliament, the National Bank, the Academy, an old embassy: the centre of Pest takes itself
  seriously, and something small is answering back at nearly every door. The walk opens with a
  crime scene, follows the case of a fur hat thrown in the Danube, and passes the Basilica on
  its way to the promenade and a very British bear.
startsAt: Falk Miksa utca, at Szent István körút
endsAt: Harmincad utca, by Erzsébet tér
stops:
  - statue: dead-squirrel
    story: >
      The Columbo on this corner is another sculptor's work, and he had nothing to investigate
      until 2018. Now there is a body, an outline around it and a pistol in its paw.
    lookFor: Go behind Columbo and look at the pavement, at the foot of the electrical cabinet.
  - statue: ushanka-returns
    via:
      - 47.509900, 19.047400 # Markó utca
    story: >
      In 2019 a miniature fur hat was thrown in the Danube. On 9 May 2023 it climbed out again,
      having grown a frog's legs. This is the victim; the weapon lies at another stop, on Szabadság
      tér.
    lookFor: >
      It is on the stone river steps behind the Parliament Visitor Centre, beyond the quay road; use
      the crossing just to the south. Take care by the water, and skip it if the river is high.
  - statue: lunar-rover
    via:
      - 47.506200, 19.047470 # In front of Parliament
    story: >
      Hold utca means Moon Street, so this is the place to honour Ferenc Pavlics, who worked on the
      wheels of the Apollo rover. The sculptor's family had their first Budapest flat in this
      street.
    lookFor: Look on top of the round concrete bollards at Aulich utca. One is playing the Moon.
  - statue: axe
    story: >
      Here is the sculptor's reply to the destruction of his fur hat. In January 2020 he put the
      axe itself on show, resting on the same kind of cushion as its victim.
    lookFor: Follow the top of the park fence, opposite the gate of Szabadság tér 15.
  - statue: kermit
    story: >
      Szabadság tér is a risky address for a miniature. The fur hat lasted only a few days here, and
      people have tried to make off with the frog as well. But the show must go on: the Muppets'
      host was fixed down again, and still waits near the old state television building with his
      chin up.
    lookFor: >
      Search at ankle height along the green iron fence, across from the Hütte café. He often has
      a scarf in winter.
  - statue: money-blower
    story: >
      What do you do with money that is worth no more than dead leaves? That was the pengő in the
      hyperinflation of 1946, and this worker has the tool for it. He does the job right outside the
      National Bank, where he turned up for the anniversary of the pengő's successor, the forint.
    lookFor: >
      Search the National Bank's fence at Hold utca and Bank utca, opposite the big plane tree.
  - statue: pinocchio
    via:
      - 47.501200, 19.052880 # Towards the Basilica
      - 47.500450, 19.050500 # Zrínyi utca
      - 47.501100, 19.048300 # Vigyázó Ferenc utca
    standAt: 47.500700, 19.046240 # The pavement beside the tram stop
    story: >
      Every lie makes the puppet's nose grow. To judge by this one, which appeared in July 2026,
      he has had a great deal to say.
    lookFor: >
      He hangs at the stop of tram 2. Try both platforms.
  - statue: dirty-fred
    story: >
      The rogue captain of Jenő Rejtő's novels put in below the Academy of Sciences on 26 December
      2025, 85 years after his book. He has brought a ship's crate ashore, and is in no hurry to
      unload it.
    lookFor: >
      He lies on a pebbly concrete block on the lower quay, on the river side of the road.
  - statue: balloon-dog
    via:
      - 47.500610, 19.047000 # Round the square, as the Chain Bridge's approach has no crossing
      - 47.499600, 19.047700
    story: >
      A balloon dog with a real dog's interest in a bone. It winks at the artist Jeff Koons, and at
      Ilona Staller, who was born in Budapest.
    lookFor: Look between the posts of the promenade railing, opposite the Corso restaurant.
  - statue: mr-beans-teddy
    story: >
      Anyone who has moved house knows that something gets left behind. The British Embassy packed
      up here in 2017, and three years later there was a teddy on the wall. So a walk that has a
      detective's case at one end has lost property at the other. His nickname, the Brexit teddy,
      recalls a bigger departure.
    lookFor: >
      Beside the entrance of Harmincad utca 6, find the lion's head. He is below it.
