id: castle-district
order: 1
title: The Quay and the Castle
region: Budapest, Castle District
summary: Toys and tall tales along the Danube, with a climb over Castle Hill
introduction: >
  Buda keeps its grand views for everyone and its jokes for those who look down. Three miniatures
  line the quay opposite Parliament, among them the worm that started it all in Budapest. Then you
  climb by the Fisherman's Bastion, cross Castle Hill to a rabbit who has taken the best lookout,
  and come back down to the river for the two that hide best.
startsAt: Bem rakpart, just south of Batthyány tér
endsAt: The Buda foot of Elisabeth Bridge
stops:
  - statue: sad-tank
    story: >
      This tank remembers the revolution of 1956, but all the fight has gone out of it. It has
      shrunk to a toy, and its gun hangs limp across the water from Parliament.
    lookFor: >
      Find the Kossuth Bridge memorial stone on the upper quay; the tank is beside it. It carries
      the slogan of 1956 that told the Russians to go home.
  - statue: rubiks-cube
    story: >
      A minute's walk separates the tank from a happier piece of Hungarian history. Ernő Rubik's
      puzzle seems to have slipped from somebody's hand in the middle of a twist. Nobody need feel
      bad about it: with no colours, this is one cube that is always solved.
    lookFor: Check the side of the stairway that drops from the upper quay to the lower one.
  - statue: chief-worm
    story: >
      Every miniature that you find in Budapest came after this one, in 2016. It is a personal
      choice: the sculptor picked up Hungarian from A nagy ho-ho-horgász, the cartoon in which this
      worm is the angler's bait. Here he gets to watch the river from dry land.
    lookFor: >
      About 15 cm of worm on the river-side parapet, near the Halász utca tram stop. In winter he
      may be wearing a knitted scarf.
  - statue: checkered-eared-rabbit
    via:
      - 47.502170, 19.036200 # Szeder lépcső
      - 47.502245, 19.035550
      - 47.502366, 19.035283 # The stairs of the Fisherman's Bastion
      - 47.502300, 19.035030
      - 47.501900, 19.034865 # Its terrace
      - 47.501650, 19.034250 # Szentháromság tér
      - 47.500400, 19.034400 # Tárnok utca
      - 47.497600, 19.037150 # Szent György utca
    story: >
      Everybody comes up here for the view, and this 1970s cartoon hero has had a place at the wall
      since November 2018. Crouch behind him and look where his spyglass points. He is the only one
      on this walk who seems to be hunting too.
    lookFor: >
      He is on the stone wall beside the upper funicular station, facing the Chain Bridge. Few are
      easier to spot.
  - statue: no-compote
    via:
      - 47.495222, 19.041750 # The stairs of Várkert Bazár
    story: >
      "The Russians are already in the pantry" is the catchphrase of The Corporal and the Others,
      a comedy of 1965. In September 2022 the line got a pantry of its own, with a soldier inside.
    lookFor: >
      A tiny door between the stones of the quay wall, opposite Várkert Bazár. It is easy to miss,
      and it opens.
  - statue: ratatouille-rat
    via:
      - 47.494240, 19.043685 # The promenade
      - 47.492200, 19.045350
    standAt: 47.490400, 19.046980 # On the quay, not on the bridge above it
    story: >
      Pixar's cooking rat has swapped the kitchen for a spray can. What he writes, Lecsó, is both
      a pepper stew and the Hungarian title of his film.
    lookFor: >
      Look for the pink word LECSÓ first, on the riverside wall just north of Elisabeth Bridge.
