id: vac
order: 9
title: A Poet, a Cartoonist and an Empress
region: Vác
summary: From the railway station through the main square to the Triumphal Arch
introduction: >
  Hungary's first railway ran from Pest to Vác, so the right way to begin is to step off the train.
  Each stop remembers somebody who left a mark here: a poet with a hen, a cartoonist, and an
  empress who, they say, was afraid of her own triumphal arch.
startsAt: Vác railway station
endsAt: The Triumphal Arch on Köztársaság út
stops:
  - statue: vac-morzsa-and-hen
    standAt: 47.782305, 19.132780 # The station forecourt
    story: >
      Here is the poet's stop, though he has sent a hen and a dog in his place. They are from Anyám
      tyúkja, My Mother's Hen, which Petőfi wrote in Vác in February 1848, when his parents lived
      here. The pair have been meeting the trains since the railway turned 175.
    lookFor: They have a plinth of their own by the main station building.
  - statue: vac-slingshot
    story: >
      This slingshot waits outside the home of the drawings of Ferenc Sajdik, who drew Pom Pom and
      the Great Angler.
    lookFor: >
      Look for a three-sided plinth in front of Pannónia House, at the north tip of the three-sided
      square. The pin marks the house.
  - statue: vac-maria-theresa
    story: >
      Imagine building a triumphal arch for an empress, only to have her refuse to drive under it.
      Legend says that is what happened in 1764. She still cannot bear to look, so walk up to the
      arch and judge for yourself how much she had to fear.
    lookFor: She is on a plinth next to the arch, with her back to it. The pin marks the arch.
