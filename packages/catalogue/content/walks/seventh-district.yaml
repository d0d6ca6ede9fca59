id: seventh-district
order: 3
title: Writers, Songs and Legends
region: Budapest, Erzsébetváros
summary: From the Great Synagogue to Winnie the Pooh, through the seventh district
introduction: >
  Erzsébetváros is a district of stories, and these miniatures mark where they began: the
  restaurant where the composer of Gloomy Sunday played, the café that writers would not let close,
  the house where Pooh's Hungarian voice was born. You start in the old Jewish quarter and work
  outwards, from the famous streets to the quiet ones.
startsAt: Dohány utca at Károly körút, by the Great Synagogue
endsAt: Damjanich utca, a few streets from City Park
stops:
  - statue: theodor-herzl
    story: >
      The father of political Zionism was born next to the Great Synagogue in 1860. In October
      2018 he came back to the neighbourhood, with his bicycle.
    lookFor: Check the trolleybus pole by the crossing, at about eye level.
  - statue: rezso-seress
    via:
      - 47.499900, 19.062900 # Dob utca
    story: >
      This is the song in the walk's title. The world knows Gloomy Sunday, but the man who wrote it
      spent years playing for the diners of the Kispipa. The name means Little Pipe: keep that in
      mind when you find him.
    lookFor: Face the restaurant at Akácfa utca 38 and search the left side of its front.
  - statue: diver
    story: >
      Legend has it that writers threw the key of the New York Café in the Danube, so that it could
      never shut. Ferenc Molnár usually gets the blame. At last somebody has fished it out.
    lookFor: >
      Try the top of the carved stone post on the corner of Osvát utca.
  - statue: fourteen-carat-car
    story: >
      Jenő Rejtő was born near here, and has two miniatures to his name: the captain Dirty Fred lies
      on the quay by the Academy, and this car drove out of another novel's title. Enjoy an easy
      find. At over half a metre, it is more than three Chief Worms long.
    lookFor: >
      Look for gilded windows on the brick edge of a flower bed, in front of the Pesti Magyar
      Színház.
  - statue: hanna-szenes
    via:
      - 47.505200, 19.071200 # Jósika utca
    story: >
      Hanna Szenes was a poet, born in Budapest, who parachuted into occupied Europe. She was
      executed in 1944, aged 23. Her figure came to the park that bears her name on Women's Day 2020.
    lookFor: She leaps over a limestone map of Hungary, on the fence at a corner of the park.
  - statue: garfield
    story: >
      No cat goes to the vet willingly, least of all for his 45th birthday. This one has got as far
      as the back fence of the Veterinary University, and will show only his face.
    lookFor: >
      Check the dark posts of the university's rear fence, opposite Dembinszky utca 2.
  - statue: noahs-ark
    story: >
      Across the campus from the cat are all the other animals. The ark has run aground in just
      the right place, between a synagogue and the vets.
    lookFor: >
      Try the stone post at the corner of the garden that faces the bike station. Look through the
      windows for the rainbow.
  - statue: winnie-the-pooh
    via:
      - 47.504000, 19.080500 # Nefelejcs utca
    story: >
      Hungarians know the bear as Micimackó, a name he owes to Frigyes Karinthy, who made the
      Hungarian version of the book. This is the house where Karinthy was born.
    lookFor: >
      Find the memorial plaque on Damjanich utca 27. Pooh dangles from its bottom edge.
