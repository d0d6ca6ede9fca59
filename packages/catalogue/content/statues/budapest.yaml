# Statues in Budapest. docs/catalogue.md explains each field.
# Nobody has checked these on site. Categories, accuracies and keywords are model-labelled.
# Pins from OpenStreetMap are © OpenStreetMap contributors (ODbL).

- id: chief-worm
  title: Chief Worm
  localTitle: Főkukac
  aliases:
    - worm
    - maggot
    - kukac
    - csalikukac
  subject: cartoon bait worm
  keywords: earthworm, grub, larva, fishing, angler
  category: fairy tale
  district: budapest-1
  address: Bem rakpart 15
  position: 47.502405, 19.03992
  accuracyMetres: 10
  access: street
  year: 2016
  status: active
  emblem: plump-worm
  level: waist
  heightCm: 15
  looksLike: >-
    A plump bronze worm lying on the parapet with head and tail raised, gazing across the river.
  spot: >-
    On the stone parapet of the upper quay, river side, near the Halász utca tram stop.
  description: >-
    This is where the Budapest story begins: the sculptor's first miniature in the city, about 15 cm
    of bait worm. He is the sidekick in A nagy ho-ho-horgász, the cartoon from which the sculptor
    picked up his Hungarian. He has an older twin in Uzhhorod, and when winter comes he gets knitted
    scarves.
  sources:
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - https://funzine.hu/2022/11/13/goodapest/oszi-seta-a-budai-rakpart-miniszobrainak-nyomaban/
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/psorapeter/Kolodko, eletrajz.txt
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/chief-worm/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/chief-worm/1.jpg
    - http://www.retro.co.za/blog/?p=5257
    - https://traveladdict.hu/en/budapest-kolodko-mini-statues/
    - https://welovebudapest.com/cikk/2017/01/26/miniszobrot-allitottak-a-nagy-ho-ho-horgasz-csalijanak-a-bem-rakparton
    - http://www.ma.hu/kulturport.hu/354246/Mr_Bean_mackoja_lett_Kolodko_Mihaly_uj_miniszobra?place=srss

- id: sad-tank
  title: Sad Tank
  localTitle: Szomorú tank
  aliases:
    - Mini Tank
    - tank
    - Ruszkik haza
  subject: tank with a drooping gun
  keywords: army, military, panzer, barrel, bent, limp
  category: history
  district: budapest-1
  address: Bem rakpart 27
  position: 47.505437, 19.03948
  accuracyMetres: 10
  access: street
  year: 2017
  status: active
  emblem: drooping-tank
  level: waist
  heightCm: 5
  looksLike: >-
    A toy-sized dark bronze tank with a domed turret, its gun barrel drooping like a trunk.
  spot: >-
    On the upper quay beside the Kossuth Bridge memorial stone, opposite Parliament.
  description: >-
    A toy-sized tank sits opposite Parliament with its gun hanging limp, no danger to anyone. It
    recalls the 1956 revolution and carries that year's slogan telling the Russians to go home. The
    Rubik's Cube is a minute's walk to the south.
  sources:
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/Balogh-Kristof/kolodko_project, kepek/krisztian/tank.jpg (EXIF GPS)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/sad-tank/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/sad-tank/1.jpg
    - github.com/peti-339/kolodko, kolodko2/szomorú_tank2.jpg
    - https://www.travelmag.com/articles/the-mini-statues-of-budapest/
    - https://alle.travel/en/budapest/pages/kolodko-budapest
    - http://www.retro.co.za/blog/?p=5257

- id: rubiks-cube
  title: Rubik's Cube
  localTitle: Rubik-kocka
  aliases:
    - Rubik cube
    - magic cube
    - Zauberwürfel
    - Würfel
  subject: the Hungarian puzzle cube
  keywords: toy, game, magic
  category: culture
  district: budapest-1
  address: Bem rakpart at Vám utca, south of Batthyány tér
  position: 47.504768, 19.039665
  accuracyMetres: 10
  access: street
  year: 2019
  status: active
  emblem: puzzle-cube
  level: waist
  looksLike: >-
    A small unpainted bronze puzzle cube with one layer twisted, tilted on the sloping stone wall of
    the stairs.
  spot: >-
    On the side of a stairway going down from the upper quay to the lower one.
  description: >-
    Someone seems to have dropped a puzzle on the way down to the river. This salute to Ernő Rubik's
    cube is caught in mid-tumble on the steps, with Parliament straight across the water.
  sources:
    - https://funzine.hu/en/2024/11/23/goodapest-en-2/mini-statue-hopping-best-of-mihaly-kolodkos-work-in-budapest
    - github.com/Enriquesilvac/kolodko, index.html
    - https://hirmagazin.eu/rejto-jeno-klasszikusanak-es-noe-barkajanak-miniszobra-bukkant-fel-budapest-utcain/?amp=1
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - a German-language quest game's location table, July 2026 (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rubik-s-cube/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rubik-s-cube/1.jpg
    - github.com/peti-339/kolodko, kolodko2/rubik_kocka2.jpg
    - https://traveladdict.hu/en/budapest-kolodko-mini-statues/
    - a German-language quest game (repository unknown)

- id: checkered-eared-rabbit
  title: Rabbit with Checkered Ears
  localTitle: A kockásfülű nyúl
  aliases:
    - rabbit with checked ears
    - Kockásfülű nyúl
    - rabbit
  subject: cartoon rabbit with a spyglass
  keywords: plaid, chequered, checked, tartan, long-eared
  category: fairy tale
  district: budapest-1
  address: Szent György tér, Buda Castle
  position: 47.497577, 19.038758
  accuracyMetres: 10
  access: street
  year: 2018
  status: active
  emblem: rabbit
  looksLike: >-
    A dark bronze rabbit peering through a spyglass, his two huge ears looping down to the wall.
  spot: >-
    On the stone wall beside the upper funicular station, facing the Chain Bridge.
  description: >-
    The hero of a 1970s cartoon from the Pannónia studio has been scanning the city through a
    spyglass since November 2018. He is among the easiest of the statues to spot, which makes him a
    fine first find.
  visitorNote: >-
    Go to the top of the funicular, not the bottom.
  editorNote: >-
    One fan map shows it at the lower funicular station. That is wrong: it is at the top.
  sources:
    - https://funzine.hu/sl/2024/02/21/kult/najmanjsi-junaki-budimpeste-7-mini-kipov-ki-vas-vabijo-na-sprehod-in-raziskovanje-mesta/
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - https://www.bpeletetazeveknek.org/post/gerillaszobr%C3%A1szat
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rabbit-with-checkered-ears/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rabbit-with-checkered-ears/1.jpg
    - https://veszpreminfo.hu/record/kolodko-mini-sculptures-in-veszprem
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json

- id: no-compote
  title: No Compote
  localTitle: Nincs kompót
  aliases:
    - Russian soldier in the pantry
    - Már a spájzban vannak az oroszok
    - orosz katona
  subject: soldier hiding in a pantry
  keywords: larder, cupboard, jam, jars, preserves
  category: history
  district: budapest-1
  address: Friedrich Born rakpart, opposite Várkert Bazár
  position: 47.494984, 19.043118
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: wooden-door
  looksLike: >-
    A tiny blue-green door and shelves wedged in a gap in the stonework, with a soldier sitting
    behind them.
  spot: >-
    Set between the stones of the quay wall, behind a tiny door; hard to spot.
  description: >-
    Open the tiny door in the quay wall and you will find a Russian soldier sitting in the pantry.
    The scene quotes the 1965 comedy The Corporal and the Others, whose catchphrase warns that the
    Russians are already in there. He moved in during September 2022.
  editorNote: >-
    Two news items date it to September 2022; one student page says 2021.
  sources:
    - https://funzine.hu/2022/11/13/goodapest/oszi-seta-a-budai-rakpart-miniszobrainak-nyomaban/
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/nincs-kompot/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/nincs-kompot/1.jpg
    - http://www.retro.co.za/blog/?p=5257

- id: ratatouille-rat
  title: Ratatouille Rat
  localTitle: Lecsó
  aliases:
    - Remy
    - L'ecsó
    - Ratatouille
    - patkány
    - gastro egér
  subject: Remy the rat as a graffiti artist
  keywords: rodent, chef, cook, Pixar, Disney, spray paint
  category: pop culture
  district: budapest-1
  address: Döbrentei tér quay, Buda foot of Elisabeth Bridge
  position: 47.490246, 19.047088
  accuracyMetres: 30
  access: street
  year: 2021
  status: active
  emblem: rat
  level: knee
  looksLike: >-
    A blue-green rat sitting upright on a ledge with a spray can, beside the word LECSÓ in pink.
  spot: >-
    On the riverside wall just north of the bridge; look for the word Lecsó.
  description: >-
    Remy, the cooking rat of the Pixar film, has taken up graffiti and is caught with the spray can
    in his paw. The word to look for is Lecsó, which is both the film's Hungarian title and a pepper
    stew. He has been at it since August 2021.
  sources:
    - https://funzine.hu/2022/11/13/goodapest/oszi-seta-a-budai-rakpart-miniszobrainak-nyomaban/
    - https://funzine.hu/sl/2024/02/21/kult/najmanjsi-junaki-budimpeste-7-mini-kipov-ki-vas-vabijo-na-sprehod-in-raziskovanje-mesta/
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/ratatouille-lecso-rat/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/ratatouille-lecso-rat/1.jpg
    - github.com/Balogh-Kristof/kolodko_project, kepek/krisztian/lecso.jpg
    - github.com/Balogh-Kristof/kolodko_project, szobrok.md

- id: swinging-vuk
  title: Swinging Vuk
  localTitle: Himbálózó Vuk
  aliases:
    - Vuk the Fox
    - Kis Vuk
    - fox cub
    - róka
  subject: fox cub riding a bomb
  keywords: kit, wrecking ball, missile
  category: fairy tale
  district: budapest-1
  address: Szent Gellért rakpart, behind Rudas Baths
  position: 47.489123, 19.046878
  accuracyMetres: 60
  access: street
  year: 2023
  status: active
  emblem: fox
  level: overhead
  looksLike: >-
    A fox cub clinging to the tail of a dark, fat bomb that sticks out of the rock face.
  spot: >-
    Hanging on the Gellért Hill rock face at the spring cave.
  description: >-
    Vuk, the fox cub of István Fekete's novel and the 1981 cartoon, swings from the rock face on a
    bomb. People have disagreed about what it means since he arrived in January 2023, so bring a
    theory of your own.
  visitorNote: >-
    The pin marks the spring plaque on the rock face, not the figure.
  editorNote: >-
    The pin marks the spring plaque on the rock face, not the figure. Confirm on site.
  sources:
    - https://funzine.hu/sl/2024/02/21/kult/najmanjsi-junaki-budimpeste-7-mini-kipov-ki-vas-vabijo-na-sprehod-in-raziskovanje-mesta/
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://thatch.co/guide/1tlqkfd84vci5/view
    - OpenStreetMap, July 2026
    - github.com/Balogh-Kristof/kolodko_project, kepek/krisztian/vuk.jpg
    - github.com/Balogh-Kristof/kolodko_project, szobrok.md
    - https://mizumiskolc.hu/keresd_meg_a_csacsi_oreg_medvet_

- id: buda-dog-market
  title: Dog Market in Buda
  localTitle: Egyszer volt Budán kutyavásár
  aliases:
    - Dog Fair in Buda
    - dogs
    - kutyavásár
  subject: four small dog sculptures
  keywords: pets, pups, fair
  category: fairy tale
  district: budapest-1
  address: Batthyány utca 26, corner of Hattyú utca
  position: 47.507168, 19.031716
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: sitting-dog
  level: waist
  looksLike: >-
    Three shaggy bronze puppies sitting in a woven basket, with three more dog pieces along the same
    wall.
  spot: >-
    Four pieces spread along the stone parapet of a pocket park.
  description: >-
    In the tale of King Matthias the dog market was held only once, but on this parapet it never
    closes. There are four pieces to find, one of them a basket of puppies. See if you can pick out
    the puli, the vizsla and the king's portrait on the stone.
  sources:
    - https://mybuda.hu/lattatok-mar-a-varosszerte-hires-uj-es-ujjnyi-budai-kutyakat
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - http://www.retro.co.za/blog/?p=5257
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/dog-fair-in-buda/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/dog-fair-in-buda/1.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://welovebudapest.com/cikk/2025/01/29/budapest-kozmondasok-eredete-tortenete-egyszer-volt-budan-kutyavasar (the tale)

- id: mekk-elek
  title: Mekk Elek the Handyman
  localTitle: Mekk Elek
  aliases:
    - Mekk Mester
    - Mekk Elek, az ezermester
    - handyman goat
  subject: puppet goat handyman
  keywords: repairman, jack of all trades, craftsman, billy
  category: fairy tale
  district: budapest-2
  address: Széll Kálmán tér
  position: 47.506803, 19.025449
  accuracyMetres: 10
  access: street
  year: 2018
  status: active
  emblem: goat
  heightCm: 20
  looksLike: >-
    An upright bronze goat with short horns, a beard and boots, holding a tall signboard at his
    side.
  spot: >-
    At the foot of the stairs towards the castle; left of the metro exit, over the crossing.
  description: >-
    The bungling goat of a Hungarian puppet series has set up as a handyman at the foot of the
    stairs, all 15 to 20 cm of him. His sign is a nod to the days when this was Moscow Square. The
    present cast goes by the nickname 2.0.
  editorNote: >-
    The first cast was stolen in June 2018 and replaced in July 2018.
  sources:
    - https://papageno.hu/intermezzo/2018/07/ujra-teljes-letszamban-lathatok-a-legismertebb-magyar-mesefigurak-szobrai-budapesten-video
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/psorapeter/Kolodko, eletrajz.txt
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/mekk-elek/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/mekk-elek/1.jpg
    - https://24.hu/kultura/2020/05/30/kolodko-mihaly-gomboc-artur-tihany-szobor/
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: paddington-and-bear
  title: Paddington and Masha's Bear
  localTitle: Paddington (Medve utca)
  aliases:
    - Paddington Bear
    - Masha and the Bear
  subject: two storybook bears
  keywords: marmalade, Misha
  category: fairy tale
  district: budapest-2
  address: Medve utca, corner of Vitéz utca
  position: 47.509062, 19.035873
  accuracyMetres: 10
  access: street
  year: 2024
  status: active
  emblem: teddy-bear
  looksLike: >-
    Two bronze bears under a street tree, Paddington sitting on the other one's belly.
  spot: >-
    On the guard rail around a street tree.
  description: >-
    Medve utca means Bear Street, and one Christmas Eve it gained two. Paddington, who is British,
    sits on the belly of his Russian colleague from Masha and the Bear.
  editorNote: >-
    The Hungarian title is our description, not an official name.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://www.newsgram.com/art/2023/07/14/small-wonder-the-ukrainian-sculptor-having-an-outsized-impact-on-budapest
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: wind-up-trabant
  title: Wind-up Trabant
  localTitle: Felhúzható Trabant
  aliases:
    - Trabant
    - Rusty Old Wind-Up Toy
  subject: limestone toy Trabant
  keywords: Trabi, clockwork, East German, DDR, vehicle
  category: history
  district: budapest-2
  address: Angelo Rotta rakpart, Buda foot of Margaret Bridge
  position: 47.514878, 19.039494
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: wind-up-car
  level: waist
  looksLike: >-
    A boxy little car carved from white stone, with a dark wind-up key in its side.
  spot: >-
    On the stone parapet of the promenade.
  description: >-
    East Germany's people's car becomes a clockwork toy, carved from limestone with a key in its
    side. Winding would not get it far, as it has no wheels. It has been parked here since April
    2022.
  visitorNote: >-
    It is at the Buda end of the bridge, not the Pest end.
  editorNote: >-
    One fan app shows it on the Pest side. That is wrong: it is in Buda.
  sources:
    - https://kulturazo.hu/component/content/article/84-uti-celok/165-trabant-parkol-a-parton?Itemid=437
    - https://player.hu/eletmod/trabant-kolodko
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - https://de.trip.com/things-to-do/detail/97830181
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/trabant/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/trabant/1.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: queen-elizabeth
  title: Empire (Queen Elizabeth II)
  localTitle: II. Erzsébet királynő
  aliases:
    - Empire
    - Queen Elizabeth II
    - Yellow Submarine
  subject: the Queen on a yellow submarine
  keywords: monarch, British, English, royal, Beatles
  category: pop culture
  district: budapest-2
  address: Millenáris Park
  position: 47.511672, 19.024423
  accuracyMetres: 250
  access: street
  status: active
  emblem: submarine
  looksLike: >-
    A bronze Queen in hat and coat, waving and holding a handbag, on a pale blue-green submarine
    above water.
  spot: >-
    In a pond in the park, on a submarine that a rod holds above the water.
  description: >-
    Hat on and handbag at the ready, the Queen stands on the Beatles' Yellow Submarine, though this
    one is pale blue-green. Her unusual transport is a reminder of the royal honours given to the
    band.
  visitorNote: >-
    The pin is the likeliest pond. If she is not there, try the water about 260 m to the south-east.
  editorNote: >-
    The pin is inferred: a photograph shows her over a pond, and this is the pond nearest the park's
    published point. The water at 47.510107, 19.026979 cannot be ruled out; confirm on site. One fan
    app calls the piece Empire; the Hungarian title is our description.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/empire-queen-elizabeth-ii/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/empire-queen-elizabeth-ii/1.jpg
    - OpenStreetMap, August 2021

- id: pasaret-florists
  title: Aunt Aranka and Uncle Béla
  localTitle: Aranka néni és Béla bácsi
  aliases:
    - A pasaréti virágárus házaspár
    - Aranka Néni and Béla Bácsi
  subject: flower-seller couple
  keywords: florists, vendors, bouquet
  category: culture
  district: budapest-2
  address: Pasaréti tér
  position: 47.52351, 18.993081
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: seated-couple
  looksLike: >-
    An elderly couple in bronze, seated on a concrete flower.
  spot: >-
    On a concrete flower by the bus 29 stop, opposite the church.
  description: >-
    For decades a couple sold flowers on this square. The neighbourhood's tribute keeps Aunt Aranka
    and Uncle Béla here still, two bronze figures on a concrete bloom.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://funzine.hu/tag/kolodko-mihaly/page/2
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: in-vino-veritas
  title: In Vino Veritas
  localTitle: In vino veritas
  aliases:
    - Roman legionary
  subject: drunk Roman legionary
  keywords: soldier, centurion, legionnaire, wine, tipsy, drunken, sleeping
  category: history
  district: budapest-3
  address: Military amphitheatre, Pacsirtamező utca / Nagyszombat utca
  position: 47.532907, 19.039555
  accuracyMetres: 30
  access: street
  status: active
  emblem: centurion-helmet
  looksLike: >-
    A Roman soldier in a tall crested helmet, sprawled on his back on the stone with a jug beside
    him.
  spot: >-
    At the amphitheatre ruins, eastern side.
  description: >-
    The jug is empty and the Roman legionary is tipsy, so the case is easily solved. Look for the
    signature on the crest of his helmet. He is said to have a twin in Pula.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/psorapeter/Kolodko, eletrajz.txt
    - a fan's web map (repository unknown)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/in-vino-veritas/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/in-vino-veritas/1.jpg

- id: chuck-norris
  title: Chuck Norris, Tied Up
  localTitle: Chuck Norris
  aliases:
    - Tied-Up Chuck Norris
  subject: action hero in ropes
  keywords: actor, karate, Texas Ranger, bound
  category: pop culture
  district: budapest-4
  address: Megyeri Bridge, Pest end
  position: 47.604961, 19.096959
  accuracyMetres: 30
  access: street
  year: 2024
  status: active
  emblem: roped-figure
  level: ground
  looksLike: >-
    A bronze man wound in rope from shoulders to ankles, lying down with his head raised.
  spot: >-
    On the southern footway, by the glass sign reading Pest.
  description: >-
    Chuck Norris was a favourite in the online vote to name this bridge, but the rules would not
    allow it. On 1 April 2024 he made it on to the bridge after all, trussed up in ropes.
  sources:
    - https://funzine.hu/sl/2025/01/23/utazas/5-briljantnih-kolodkovih-skulptur-iz-preteklega-leta-ki-jih-je-vredno-obiskati-v-budimpesti-in-okolici/
    - https://hungary.postsen.com/local/371884/CHUCK-NORRIS-IS-TIED-IN-A-TUNGSTEN-ON-THE-MEYERI-BRIDGE.html
    - https://www.elperiodico.com/es/barcelona/20260204/chuck-norris-rana-gustavo-caballe-mercury-barcelona-budapest-126446170
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/tied-up-chuck-norris/0.jpg
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json

- id: dead-squirrel
  title: Dead Squirrel
  localTitle: Halott mókus
  aliases:
    - öngyilkos mókus
    - Das tote Eichhörnchen
  subject: squirrel crime scene
  keywords: murder, shot, suicide, detective, chalk outline
  category: pop culture
  district: budapest-5
  address: Falk Miksa utca at Szent István körút
  position: 47.512671, 19.048969
  accuracyMetres: 10
  access: street
  year: 2018
  status: active
  emblem: squirrel
  level: ground
  looksLike: >-
    A bronze squirrel sprawled on a pale slab with a pistol in its paw, ringed by a white outline.
  spot: >-
    On the pavement at the foot of an electrical cabinet, behind the Columbo statue.
  description: >-
    A squirrel lies inside a crime-scene outline, a pistol in its paw. Luckily Columbo is standing
    right next to it. The detective is another sculptor's work, but now he has a case.
  editorNote: >-
    A public-art register dates it to 4 June 2018; one essay says 2017.
  sources:
    - https://romancherevko.medium.com/mykhailo-kolodko-sculpting-cultural-codes-provoking-inspiring-e4329f7c77cf
    - https://semmelweis.hu/hok/en/2021/04/02/easter-challenge/
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - a German-language quest game's location table, July 2026 (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/dead-squirrel/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/dead-squirrel/1.jpg
    - https://budapestflow.com/hidden-mini-statues-budapest/
    - http://valasz.hu/kultura/az-apro-is-monumentalis-o-alkotta-budapest-titokzatos-szobrait-128971
    - a German-language quest game (repository unknown)

- id: ushanka-returns
  title: The Ushanka Returns
  localTitle: Usánka visszatér
  aliases:
    - usánka
    - fur hat with frog legs
  subject: fur hat with frog legs
  keywords: Russian, Soviet, winter, earflaps
  category: history
  district: budapest-5
  address: Id. Antall József rakpart
  position: 47.509357, 19.045336
  accuracyMetres: 15
  access: street
  year: 2023
  status: active
  emblem: ushanka
  level: ground
  looksLike: >-
    A dark fur hat with a star on the front, squatting on two splayed, webbed frog legs.
  spot: >-
    On the stone river steps behind the Parliament Visitor Centre.
  description: >-
    The fur hat that was thrown into the Danube in 2019 did not stay there. It grew frog's legs, and
    on 9 May 2023 it climbed out on to the river steps.
  visitorNote: >-
    Take care on the steps by the water. It is probably out of reach in a flood.
  editorNote: >-
    It sits on steps by the water. Warn visitors to take care; it is probably out of reach in a
    flood.
  sources:
    - https://funzine.hu/2023/07/11/goodapest/izgalmas-setautvonalon-fedezhetjuk-fel-kolodko-mihaly-legujabb-miniszobrait/
    - github.com/psorapeter/Kolodko, usanka.txt
    - https://funzine.hu/2023/05/11/goodapest/a-duna-partra-maszott-ki-a-vizbol-kolodko-mihaly-legujabb-miniszobra
    - github.com/psorapeter/Kolodko, index.html
    - a fan's web map (repository unknown)
    - github.com/psorapeter/Kolodko, pics/usanka_parlament/usankaV2_1.jpg
    - github.com/psorapeter/Kolodko, pics/usanka_parlament/usankaV2_2.jpg

- id: ushanka
  title: Ushanka
  localTitle: Usánka
  aliases:
    - Russian hat
    - orosz katonai sapka
    - usanka
  subject: Soviet fur hat on a cushion
  keywords: Russian, winter, earflaps
  category: history
  district: budapest-5
  address: Szabadság tér 15
  position: 47.505076, 19.049972
  accuracyMetres: 15
  access: street
  year: 2019
  status: removed
  emblem: ushanka
  level: knee
  looksLike: >-
    A small bronze fur hat with a star on the front, resting on a plump cushion.
  spot: >-
    It was on the park fence where the Axe now lies.
  description: >-
    A fur hat with a red star lay here on a ceremonial cushion, to say that Russian influence
    lingers. It lasted only a few days before an MP hacked it off and threw it into the Danube. The
    story goes on with The Axe and The Ushanka Returns.
  visitorNote: >-
    Knocked off and thrown in the Danube on 25 November 2019. The Axe now lies on the same spot.
  editorNote: >-
    Knocked off and thrown in the Danube on 25 November 2019. The Axe now lies on the same spot, so
    the two pins overlap.
  sources:
    - github.com/psorapeter/Kolodko, usanka.txt
    - https://index.hu/kultur/2020/01/03/kolodko-mihaly-szobor-usanka-mi-hazank-mozgalom-kisbalta/
    - https://www.newsgram.com/art/2023/07/14/small-wonder-the-ukrainian-sculptor-having-an-outsized-impact-on-budapest
    - github.com/psorapeter/Kolodko, index.html
    - github.com/psorapeter/Kolodko, pics/usanka_parlament/usankaV1_1.jpg
    - github.com/peti-339/kolodko, kolodko2/mini_balta2.jpg
    - http://www.retro.co.za/blog/?p=5257
    - https://mail.infostart.hu/belfold/2019/11/25/parlamenti-kepviselo-dobta-a-dunaba-a-legujabb-kolodko-szobrot

- id: axe
  title: The Axe
  localTitle: Balta
  aliases:
    - mini balta
    - ax
  subject: axe on a cushion
  keywords: chopper
  category: history
  district: budapest-5
  address: Szabadság tér 15
  position: 47.505012, 19.049993
  accuracyMetres: 10
  access: street
  year: 2020
  status: active
  emblem: hatchet
  level: knee
  looksLike: >-
    A small brown axe lying on a square, dark green cushion on top of a low iron fence.
  spot: >-
    On top of the park fence opposite the gate of number 15, between Vécsey utca and Honvéd utca.
  description: >-
    When the Ushanka was destroyed, the sculptor answered with a statue of the tool that did it. The
    axe has rested here since January 2020, on the same kind of cushion as its victim.
  sources:
    - github.com/psorapeter/Kolodko, balta.txt
    - https://index.hu/kultur/2020/01/03/kolodko-mihaly-szobor-usanka-mi-hazank-mozgalom-kisbalta/
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - https://funzine.hu/2023/07/11/goodapest/izgalmas-setautvonalon-fedezhetjuk-fel-kolodko-mihaly-legujabb-miniszobrait/
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/psorapeter/Kolodko, index.html
    - a fan's web map (repository unknown)
    - github.com/davutayd/MonuTell, src/data/monuments.js (at 3432c98^)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/the-axe/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/the-axe/1.jpg
    - github.com/peti-339/kolodko, kolodko2/mini_balta2.jpg
    - http://www.retro.co.za/blog/?p=5257
    - https://www.newsgram.com/art/2023/07/14/small-wonder-the-ukrainian-sculptor-having-an-outsized-impact-on-budapest

- id: kermit
  title: Kermit the Frog
  localTitle: Breki
  aliases:
    - frog
    - Kermit
    - The End of the Show
    - Der Frosch
    - Muppet
  subject: Muppet frog
  keywords: Muppets, puppet
  category: pop culture
  district: budapest-5
  address: Szabadság tér 10
  position: 47.503881, 19.050233
  accuracyMetres: 10
  access: street
  year: 2017
  status: active
  emblem: frog
  level: ground
  looksLike: >-
    A squatting blue-green bronze frog with a pointed collar and splayed feet, his chin tipped
    upwards.
  spot: >-
    At ankle height at the foot of a green iron park fence, across from the Hütte café.
  description: >-
    The host of The Muppet Show sits at ankle height, not far from the old state television
    building. He has had to be fixed back in place after attempts to steal him. Come in winter and
    you will often find him in a scarf.
  editorNote: >-
    Two fan maps put it 35-95 m further east; four other sources agree on this pin.
  sources:
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - github.com/psorapeter/Kolodko, breki.txt
    - github.com/Enriquesilvac/kolodko, index.html
    - https://semmelweis.hu/hok/en/2021/04/02/easter-challenge/
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/psorapeter/Kolodko, index.html
    - github.com/davutayd/MonuTell, src/data/monuments.js (at 3432c98^)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/kermit-the-frog/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/kermit-the-frog/1.jpg
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - a German-language quest game (repository unknown)
    - https://budapestflow.com/hidden-mini-statues-budapest/

- id: susu-dragon
  title: Süsü the Dragon
  localTitle: Süsü (Bodrogi Gyula)
  aliases:
    - Süsü
    - Bodrogi Gyula
  subject: actor in a dragon costume
  keywords: one-headed, puppet
  category: fairy tale
  district: budapest-5
  address: Szabadság tér, former Hungarian Television building
  position: 47.50366, 19.049671
  accuracyMetres: 20
  access: street
  year: 2020
  status: active
  mayBeGone: yes
  emblem: sea-dragon
  looksLike: >-
    A dragon lifting off its own head to show a man's face underneath.
  spot: >-
    Fixed to the building.
  description: >-
    Süsü is the one-headed dragon of a puppet series that began in 1977, and here he lifts that one
    head off. Underneath is Gyula Bodrogi, the actor who gave him his voice. The piece went up in
    April 2020.
  visitorNote: >-
    May be gone: it was mapped in August 2021, but guides from 2026 leave it out.
  editorNote: >-
    May be gone: it was on the map in August 2021, but three guides from 2026 leave it out. We found
    no report of removal or theft. Check on site before adding it to a walk.
  sources:
    - https://www.borsonline.hu/aktualis/2020/04/bodrogi-gyula-nem-hasonlit-ram-a-susu-szobor
    - http://budnews.hu/news/Culture/1635/hungarian-cartoon-character-gets-mini-statue-in-budapest
    - OpenStreetMap, August 2021
    - https://24.hu/kultura/2020/11/12/kolodko-mihaly-mihajlo-miniszobor-mr-bean-macko-teddy-erzsebet-ter/

- id: lunar-rover
  title: Lunar Rover
  localTitle: Holdjáró
  aliases:
    - moon buggy
    - Lunar Roving Vehicle
    - holdautó
    - Hold utca miniszobra
  subject: astronaut in a moon buggy
  keywords: Apollo, NASA, space, spaceman, car, vehicle
  category: history
  district: budapest-5
  address: Hold utca 12, corner of Aulich utca
  position: 47.505784, 19.05224
  accuracyMetres: 10
  access: street
  year: 2019
  status: active
  emblem: astronaut-helmet
  level: knee
  looksLike: >-
    A tiny round-helmeted astronaut driving a dark open buggy over a pale, ball-shaped bollard.
  spot: >-
    On top of a round concrete bollard.
  description: >-
    Hold utca means Moon Street, so a round bollard plays the Moon and an astronaut drives across
    it. The buggy honours Ferenc Pavlics, who worked on the wheels of the Apollo rover.
  sources:
    - github.com/psorapeter/Kolodko, holdjaro.txt
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/psorapeter/Kolodko, index.html
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/lunar-roving-vehicle/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/lunar-roving-vehicle/1.jpg
    - github.com/peti-339/kolodko, kolodko2/holdjáró2.jpg
    - http://www.retro.co.za/blog/?p=5257
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://24.hu/kultura/2020/11/12/kolodko-mihaly-mihajlo-miniszobor-mr-bean-macko-teddy-erzsebet-ter/
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: money-blower
  title: Money Blower
  localTitle: Pénzseprő
  aliases:
    - Pénzseprő
    - leaf blower
  subject: worker blowing away banknotes
  keywords: cash, bills, leaf blower, sweeper
  category: history
  district: budapest-5
  address: Hold utca at Bank utca, National Bank
  position: 47.503408, 19.052584
  accuracyMetres: 15
  access: street
  year: 2026
  status: active
  emblem: money-stack
  looksLike: >-
    A small bronze worker scattering banknotes with a leaf blower.
  spot: >-
    On the fence where Hold utca meets Bank utca, opposite the big plane tree.
  description: >-
    At the corner of the National Bank, a worker scatters pengő notes with a leaf blower. The scene
    recalls the hyperinflation of 1946, and it appeared on 3 July 2026 to mark the forint's
    anniversary.
  editorNote: >-
    A guide gives this point for the figure, and the tree. Some name the corner of Hold utca with
    Szabadság tér, which on the map is the same junction.
  sources:
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: mr-beans-teddy
  title: Mr. Bean's Teddy
  localTitle: Mr. Bean mackója
  aliases:
    - Teddy
    - Mackó
  subject: the TV teddy bear
  keywords: plush, stuffed, cuddly toy
  category: pop culture
  district: budapest-5
  address: Harmincad utca 6
  position: 47.497455, 19.051484
  accuracyMetres: 10
  access: street
  year: 2020
  status: active
  emblem: teddy-bear
  level: overhead
  looksLike: >-
    A dark, button-eyed teddy fixed flat to a pale wall panel, above head height and below a lion's
    head.
  spot: >-
    On the wall beside the entrance of the former British Embassy.
  description: >-
    The British Embassy left this building in 2017, after some 70 years. In November 2020 Mr. Bean's
    toy bear turned up beside the door, and he also answers to the name of the Brexit teddy.
  sources:
    - https://funzine.hu/en/2024/11/23/goodapest-en-2/mini-statue-hopping-best-of-mihaly-kolodkos-work-in-budapest
    - github.com/gkp332/szobrok-, szobor.md
    - http://www.retro.co.za/blog/?p=5257
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/gkp332/szobrok-, Képek/bean.png
    - github.com/peti-339/kolodko, kolodko2/mr_bean-mackója2.jpg
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - https://24.hu/kultura/2020/11/12/kolodko-mihaly-mihajlo-miniszobor-mr-bean-macko-teddy-erzsebet-ter/

- id: balloon-dog
  title: Balloon Dog (Libido)
  localTitle: Lufikutya (Libido)
  aliases:
    - Lufikutya csonttal
    - Libidó
    - Balloon Dog with a Bone
  subject: balloon dog and bone
  keywords: Koons, inflatable, poodle, animal
  category: pop culture
  district: budapest-5
  address: Dunakorzó, by the InterContinental hotel
  position: 47.497368, 19.047444
  accuracyMetres: 10
  access: street
  year: 2019
  status: active
  emblem: balloon-dog
  level: ground
  looksLike: >-
    A dark bronze balloon dog lying at the foot of a railing post, with a bone in front of it.
  spot: >-
    Between the posts of the promenade railing, opposite the Corso restaurant.
  description: >-
    Between the posts of the promenade railing, a balloon dog noses at a bone. It is a wink at Jeff
    Koons, with a second one for Budapest-born Ilona Staller.
  sources:
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://hirmagazin.eu/rejto-jeno-klasszikusanak-es-noe-barkajanak-miniszobra-bukkant-fel-budapest-utcain/?amp=1
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/balloon-dog-libido/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/balloon-dog-libido/1.jpg
    - github.com/RRolcsi/Kolodko-IKT, weboldal/szobrok-nevezetessegek.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: dirty-fred
  title: Dirty Fred the Captain
  localTitle: Piszkos Fred, a kapitány
  aliases:
    - Piszkos Fred
    - Dirty Fred
  subject: pulp-novel sea captain
  keywords: sailor, seaman, skipper, pirate, filthy
  category: culture
  district: budapest-5
  address: Széchenyi István tér, edge of Id. Antall József rakpart
  position: 47.50017, 19.04598
  accuracyMetres: 30
  access: street
  year: 2025
  status: active
  emblem: figure-in-crate
  looksLike: >-
    A bronze man lounging on his back on greenish planks, his head inside a slatted crate tipped on
    its side.
  spot: >-
    On a pebbly concrete block on the lower quay, on the river side of the road, between the Academy
    and the Chain Bridge.
  description: >-
    The rogue captain of Jenő Rejtő's novels has come ashore by the Academy of Sciences, bringing a
    ship's crate with him. He turned up on 26 December 2025, 85 years after the book of 1940.
  visitorNote: >-
    Take care crossing the quay road.
  editorNote: >-
    A guide gives 47.500199, 19.046162, which is on the carriageway. A photograph shows the road and
    the tram between the figure and the Academy, so the pin is 14 m nearer the river.
  sources:
    - https://www.grantv.hu/index.php/hirek-3/128-dunakanyar/3387-piszkos-fred-a-kapitany-letelepedett-a-pesti-rakpart-egyik-kotoembjere
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/piszkos-fred-dirty-fred/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/piszkos-fred-dirty-fred/1.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - OpenStreetMap, August 2021

- id: pinocchio
  title: Pinocchio
  localTitle: Pinokkió
  aliases:
    - wooden puppet
    - fabábu
  subject: long-nosed puppet
  keywords: marionette, wooden boy, liar, nose
  category: fairy tale
  district: budapest-5
  address: Széchenyi István tér, tram 2 stop
  position: 47.500769, 19.046013
  accuracyMetres: 30
  access: street
  year: 2026
  status: active
  emblem: liar
  looksLike: >-
    A small hanging bronze puppet with a very long nose.
  spot: >-
    Hanging at the tram stop: try both platforms.
  description: >-
    His nose grows with every lie, and here it is very long indeed. The puppet has been hanging
    about at the tram stop since 26 July 2026.
  visitorNote: >-
    Guides disagree on the platform. The pin marks the river-side one, not the figure.
  editorNote: >-
    The pin marks the river-side tram platform, not the figure. Two guides name this stop; one fan
    app shows Vigadó tér, which we did not follow. They disagree on which platform.
  sources:
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - BKK (Budapest transport) stop list, in github.com/budaidev/RealEstate, data/bkk/stops.txt
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - github.com/RRolcsi/Kolodko-IKT, weboldal/szobrok-nevezetessegek.html

- id: skala-kope
  title: Skála Kópé
  localTitle: Skála Kópé
  aliases:
    - mascot
  subject: department-store mascot
  keywords: shop, advertising, heart
  category: pop culture
  district: budapest-6
  address: Nyugati tér
  position: 47.509954, 19.056062
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: lounger
  level: knee
  looksLike: >-
    A big-headed, thin-limbed bronze figure leaning back on a wavy lounger, with a heart on his
    chest.
  spot: >-
    On the edge of a flower bed facing the former Skála Metró entrance.
  description: >-
    In the 1980s he was the advertising mascot of the Skála stores; now he lounges on a deckchair,
    wearing his red heart outside his chest. He was announced on 1 April 2022.
  editorNote: >-
    One fan map shows it 85 m north, by the station; written descriptions support this pin.
  sources:
    - https://fidelio.hu/vizual/a-nyugatinal-bukkant-fel-a-legujabb-kolodko-miniszobor-170104.html
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/skala-kope/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/skala-kope/1.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json

- id: theodor-herzl
  title: Theodor Herzl
  localTitle: Herzl Tivadar
  aliases:
    - Tivadar Herzl
  subject: Herzl with a bicycle
  keywords: Zionist, cyclist, journalist
  category: history
  district: budapest-7
  address: Dohány utca at Károly körút
  position: 47.495792, 19.059304
  accuracyMetres: 10
  access: street
  year: 2018
  status: active
  emblem: dutch-bike
  level: eye
  looksLike: >-
    A bearded man in a hat and long coat, standing with his bicycle against a grey-green plate.
  spot: >-
    On a trolleybus pole by the crossing, about eye level.
  description: >-
    The father of political Zionism was born in 1860, next to the Great Synagogue. On 25 October
    2018 he came back in miniature, bringing a bicycle.
  sources:
    - github.com/krinyoo1/Kolodk-Mih-ly, Kolodk-Mih-ly-1.2/markdown/szobrok.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/theodor-herzl/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/theodor-herzl/1.jpg
    - http://www.retro.co.za/blog/?p=5257

- id: diver
  title: The Diver and the Key
  localTitle: Búvár és a kulcs
  aliases:
    - Búvár
    - deep-sea diver
  subject: deep-sea diver with a key
  keywords: scuba, frogman, diving suit, helmet
  category: culture
  district: budapest-7
  address: Dohány utca 53, corner of Osvát utca
  position: 47.498981, 19.070747
  accuracyMetres: 10
  access: street
  year: 2019
  status: active
  emblem: diving-helmet
  level: waist
  looksLike: >-
    A diver in a round, grilled helmet and flippers, sitting on a pale stone post with a big key.
  spot: >-
    On top of a pale, carved stone post beside the New York Café.
  description: >-
    Legend has it that writers threw the key of the New York Café into the Danube so that it could
    never shut, and Ferenc Molnár usually gets the blame. Now a deep-sea diver has fished it out.
  visitorNote: >-
    If he is not on the post, look on the wall.
  editorNote: >-
    A public-art register dates it to 28 August 2019; one student page says 2014. One guide says it
    is on the wall instead. What some sources call a hydrant is the stone post.
  sources:
    - github.com/Hunrise/Kolodko-project, szobrok.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/scuba-diver/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/scuba-diver/1.jpg
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: fourteen-carat-car
  title: The Fourteen-Carat Car
  localTitle: A tizennégy karátos autó
  aliases:
    - racecar
    - Alfa Romeo
    - Fourteen Carat Car
  subject: roadster from a novel
  keywords: gold, golden, karat, convertible, vintage, vehicle
  category: culture
  district: budapest-7
  address: Hevesi Sándor tér
  position: 47.503674, 19.072577
  accuracyMetres: 15
  access: street
  year: 2019
  status: active
  emblem: race-car
  level: knee
  looksLike: >-
    A long, dark vintage car with a pointed grille, driving along the sloping side of a flower bed.
  spot: >-
    On the brick edge of a flower bed in front of the Pesti Magyar Színház.
  description: >-
    The title car of a Jenő Rejtő novel has pulled up near the writer's birthplace, gilded windows
    and all. At over half a metre long, it is a giant by this sculptor's standards.
  sources:
    - https://hirmagazin.eu/rejto-jeno-klasszikusanak-es-noe-barkajanak-miniszobra-bukkant-fel-budapest-utcain/?amp=1
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - http://www.retro.co.za/blog/?p=5257
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/fourteen-carat-car/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/fourteen-carat-car/1.jpg

- id: noahs-ark
  title: Noah's Ark
  localTitle: Noé bárkája
  aliases:
    - ark
  subject: the ark
  keywords: Bible, biblical, flood, boat, rainbow
  category: culture
  district: budapest-7
  address: Bethlen Gábor tér
  position: 47.503591, 19.078912
  accuracyMetres: 30
  access: street
  year: 2019
  status: active
  emblem: ark
  looksLike: >-
    A deep-hulled, dark green boat with a roofed cabin and a lowered gangplank, on a speckled stone
    post.
  spot: >-
    On a stone post at the corner of the garden facing the bike station.
  description: >-
    Between a synagogue and the veterinary university is just the place for an ark, and this one
    came to rest here on 28 August 2019. Peer through its windows to find the rainbow.
  visitorNote: >-
    Maps disagree by up to 50 m. Start at the garden's south-west corner.
  editorNote: >-
    Maps disagree by up to 50 m. The pin is the south-west corner of the garden, which fits the
    description best. Confirm on site.
  sources:
    - https://hirmagazin.eu/rejto-jeno-klasszikusanak-es-noe-barkajanak-miniszobra-bukkant-fel-budapest-utcain/?amp=1
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - http://www.retro.co.za/blog/?m=202506
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/noah-s-ark/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/noah-s-ark/1.jpg

- id: hanna-szenes
  title: Hanna Szenes
  localTitle: Szenes Hanna
  aliases:
    - paratrooper
  subject: poet and parachutist
  keywords: paratrooper, parachute, woman, heroine
  category: history
  district: budapest-7
  address: Szenes Hanna park
  position: 47.505519, 19.071756
  accuracyMetres: 10
  access: street
  year: 2020
  status: active
  emblem: figure-in-dress
  looksLike: >-
    A small green-bronze woman in a close-fitting cap, knees bent, against a much larger white stone
    map of Hungary.
  spot: >-
    On the fence at a corner of the park.
  description: >-
    Hanna Szenes, a poet born in Budapest, parachuted into occupied Europe and was executed in 1944,
    aged 23. Here she leaps over a limestone map of Hungary. The figure was placed on Women's Day
    2020.
  sources:
    - https://funzine.hu/sl/2025/02/26/kult/9-mini-kipov-ki-cakajo-na-odkritje-v-budimpesti-navdihnjena-z-zgodovinsko-osebnostjo/
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - http://www.retro.co.za/blog/?m=202506
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/hanna-szenes/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/hanna-szenes/1.jpg

- id: rezso-seress
  title: Rezső Seress
  localTitle: Seress Rezső
  aliases:
    - Gloomy Sunday
    - Szomorú vasárnap
  subject: composer of Gloomy Sunday
  keywords: songwriter, pianist, musician
  category: culture
  district: budapest-7
  address: Akácfa utca 38
  position: 47.499829, 19.065861
  accuracyMetres: 15
  access: street
  year: 2019
  status: active
  emblem: smoking-pipe
  looksLike: >-
    A tiny pianist inside the bowl of a dark tobacco pipe, on a pale plaque under a carved Wi-Fi
    symbol.
  spot: >-
    On the left side of the Kispipa restaurant's front.
  description: >-
    The man who wrote Gloomy Sunday was for years the house pianist of this restaurant in the old
    Jewish quarter. Now he has a place on its front.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - OpenStreetMap, August 2021
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rezso-seress/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/rezso-seress/1.jpg
    - https://24.hu/kultura/2020/11/12/kolodko-mihaly-mihajlo-miniszobor-mr-bean-macko-teddy-erzsebet-ter/

- id: winnie-the-pooh
  title: Winnie the Pooh
  localTitle: Micimackó
  aliases:
    - Csacsi öreg medve
    - Pooh
  subject: the honey-loving bear
  keywords: Milne, honeypot
  category: fairy tale
  district: budapest-7
  address: Damjanich utca 27
  position: 47.507679, 19.078633
  accuracyMetres: 15
  access: street
  year: 2023
  status: active
  emblem: honeypot
  looksLike: >-
    A dark bronze bear dangling by his arms from an upturned honey pot, at the bottom edge of a
    memorial plaque.
  spot: >-
    On the facade of Frigyes Karinthy's birthplace.
  description: >-
    Pooh stretches upward on the house where Frigyes Karinthy was born. He has good reason to call:
    Karinthy made the Hungarian version of the book and gave the bear his Hungarian name, Micimackó.
  visitorNote: >-
    The pin marks the street front of the house, not the figure.
  editorNote: >-
    The pin marks the street front of the house; the sources give only the address.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/winnie-the-pooh/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/winnie-the-pooh/1.jpg
    - https://mizumiskolc.hu/keresd_meg_a_csacsi_oreg_medvet_

- id: garfield
  title: Garfield
  localTitle: Garfield
  aliases:
    - Garfield macska
    - cat
  subject: comic-strip cat
  keywords: lasagne, fat, lazy, cartoon
  category: pop culture
  district: budapest-7
  address: Opposite Dembinszky utca 2
  position: 47.504294, 19.075844
  accuracyMetres: 20
  access: street
  year: 2023
  status: active
  emblem: cat-face
  looksLike: >-
    Just the cat's face, painted bright orange, with half-closed eyes and a smirk.
  spot: >-
    On a dark post in the Veterinary University's rear fence.
  description: >-
    For his 45th birthday the comic-strip cat got a spot on the Veterinary University's fence. Only
    his face shows and, unusually for this sculptor, it is painted in colour. Noah's Ark lies across
    the campus.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - http://www.retro.co.za/blog/?m=202506
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/garfield/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/garfield/1.jpg
    - https://mizumiskolc.hu/keresd_meg_a_csacsi_oreg_medvet_

- id: miksa-roth
  title: Miksa Róth
  localTitle: Róth Miksa
  aliases:
    - stained-glass master
  subject: stained-glass master
  keywords: glazier, glassmaker, window, mosaic, artist
  category: culture
  district: budapest-7
  address: Róth Miksa Memorial House, Nefelejcs utca
  position: 47.503442, 19.081112
  accuracyMetres: 25
  access: indoors
  status: active
  emblem: wood-frame
  looksLike: >-
    A small figure of a man holding a frame.
  spot: >-
    Indoors, in the ground-floor study.
  description: >-
    Hungary's best-known glass artist made windows for Parliament, but here he holds an empty frame
    and waits for an idea. He is quite at home, having lived in this house for 33 years.
  visitorNote: >-
    Inside a museum: opening hours apply, and probably a ticket.
  editorNote: >-
    Inside a museum: opening hours apply, and probably a ticket.
  sources:
    - https://www.errearra.org/blog/page/19
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, July 2026

- id: harry-houdini
  title: Harry Houdini
  localTitle: Harry Houdini
  aliases:
    - Houdini
    - illusionist
  subject: escape artist
  keywords: magician, illusionist, escapologist, chains
  category: culture
  district: budapest-7
  address: K11 cultural centre, Király utca 11
  position: 47.498796, 19.058141
  accuracyMetres: 20
  access: indoors
  status: active
  emblem: figure
  spot: >-
    Indoors, in the lobby.
  description: >-
    The escape artist was born in Budapest in 1874, and he has yet to get out of this lobby. He is
    one of the few pieces kept indoors, and has a companion in Uzhhorod.
  visitorNote: >-
    Indoors: it can be seen only while the centre is open.
  editorNote: >-
    Indoors: it can be seen only while the centre is open.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://ua.igotoworld.com/en/poi_object/88312_skulptura-garri-gudini.htm
    - OpenStreetMap, August 2021

- id: forward-to-the-past
  title: Forward to the Past
  localTitle: Előre a múltba
  aliases:
    - Trabant
  subject: small Trabant-like car
  keywords: Back to the Future, DeLorean, time machine, Trabi
  category: pop culture
  district: budapest-8
  address: Baross tér, in front of Keleti station
  position: 47.500408, 19.082493
  accuracyMetres: 80
  access: street
  year: 2023
  status: removed
  emblem: boxy-car
  looksLike: >-
    A miniature car shaped much like a Trabant.
  description: >-
    In February 2023 a small car, much like a Trabant, pulled up in front of Keleti station. Its
    title threw Back to the Future into reverse.
  visitorNote: >-
    Reported gone in mid-2025; nobody has confirmed why. The pin marks only the station forecourt.
  editorNote: >-
    One visitor reported it gone in mid-2025 and guessed it was stolen; guides from 2026 leave it
    out. Nobody confirms a theft or says why it went. The pin marks only the station forecourt.
  sources:
    - https://funzine.hu/sl/2023/07/18/kult/vznemirljiva-sprehajalna-pot-za-odkrivanje-najnovejsih-mini-skulptur-mihalyja-kolodka/
    - http://www.retro.co.za/blog/?m=202506
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)

- id: meerkat
  title: Meerkat
  localTitle: Szurikáta
  aliases:
    - hátizsákos szurikáta
  subject: meerkat mascot
  keywords: suricate, mongoose
  category: culture
  district: budapest-8
  address: Bókay János utca 53, Semmelweis children's clinic
  position: 47.484105, 19.078593
  accuracyMetres: 20
  access: street
  year: 2022
  status: active
  emblem: meerkat
  looksLike: >-
    A dark bronze meerkat rising upright from a hole in the stone base of an iron fence.
  spot: >-
    In the stone base of the clinic's fence.
  description: >-
    The meerkat is the mascot of a foundation for children with diabetes. This one popped up at the
    clinic on 18 September 2022, to mark a century of insulin.
  editorNote: >-
    Texts mention a hoodie, sunglasses and a backpack that stands for the children's medical kit.
    Two photographs show none of them from the front, so they may describe the mascot or a second
    figure.
  sources:
    - https://turizmusonline.hu/cikkek/belfold/hatizsakos_szurikata_a_gyermekklinika_kis_lakoiert.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/meerkat/0.jpg
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-images/meerkat/1.jpg

- id: franz-joseph
  title: Franz Joseph in a Hammock
  localTitle: Ferenc József (Ferenc Jóska)
  aliases:
    - Ferenc Jóska
    - Liberty
    - Franz Joseph
    - I. Ferenc József
  subject: emperor in a hammock
  keywords: Kaiser, Habsburg, monarch, Francis
  category: history
  district: budapest-9
  address: Liberty Bridge, Pest half
  position: 47.486266, 19.055722
  accuracyMetres: 20
  access: street
  year: 2021
  status: active
  emblem: hammock
  level: waist
  looksLike: >-
    A tiny dark figure reclining in a hammock, slung from two padlocks inside a ring of the green
    railing.
  spot: >-
    On the railing at the Pest tower, on the right when walking from Fővám tér.
  description: >-
    Franz Joseph opened this bridge in 1896, and at first it bore his name. Since May 2021 he has
    been taking it easy here in a hammock, a nod to the car-free Szabihíd summers.
  visitorNote: >-
    Take the upstream footway. If he is not at the tower, try a little nearer Pest or mid-bridge.
  editorNote: >-
    The pin is at the Pest tower, on the upstream footway. Other maps put it 40 m nearer Pest or
    mid-bridge. The border of districts V and IX runs along the bridge: the pin is a few metres
    inside V, but we keep IX, as a city guide lists it.
  sources:
    - https://funzine.hu/sl/2025/02/26/kult/9-mini-kipov-ki-cakajo-na-odkritje-v-budimpesti-navdihnjena-z-zgodovinsko-osebnostjo/
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - OpenStreetMap, August 2021
    - OpenStreetMap, July 2026
    - github.com/gkp332/szobrok-, Képek/liberty.png
    - github.com/krinyoo1/Kolodk-Mih-ly, Kolodk-Mih-ly-1.2/Weboldal/images/statues/ferenc.jpg
    - https://10perc.hu/hir/belfold/2021/05/14/ujabb-kolodko-szobor-ezuttal-szabadsag-hidnal
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json

- id: lisa-simpson
  title: Lisa Simpson as Joan of Arc
  localTitle: Jeanne d'Arc (Lisa Simpson)
  aliases:
    - Lisa Simpson
    - Jeanne d'Arc
    - Saint Joan of Arc
  subject: Lisa tied to a stake
  keywords: Simpsons, cartoon, girl, Jeanne
  category: pop culture
  district: budapest-9
  address: Fővám tér 13, south corner of Corvinus University
  position: 47.484656, 19.059268
  accuracyMetres: 25
  access: street
  year: 2024
  status: active
  emblem: figure-at-stake
  looksLike: >-
    A girl with a spiky, bright yellow head, her grey body roped to a post.
  spot: >-
    Tied to a railing post by the riverside benches, where tram 2 leaves the underpass.
  description: >-
    Lisa is painted yellow and tied to a railing post, in a scene from the episode in which she
    plays Joan of Arc. This is her second cast, which dates from June 2024.
  visitorNote: >-
    Older guides send you to Jászai Mari tér, where the original was stolen in 2020.
  editorNote: >-
    The 2019 original at Jászai Mari tér was stolen in 2020; older guides still send people there.
  sources:
    - https://funzine.hu/sl/2025/01/23/utazas/5-briljantnih-kolodkovih-skulptur-iz-preteklega-leta-ki-jih-je-vredno-obiskati-v-budimpesti-in-okolici/
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - https://infostart.hu/kultura/2019/08/05/simpson-csalados-szoborral-gazdagodott-budapest
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - github.com/krinyoo1/Kolodk-Mih-ly, Kolodk-Mih-ly-1.2/Weboldal/images/statues/lisa.jpg
    - github.com/gkp332/szobrok-, Képek/jeanne.png
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - https://budapestflow.com/hidden-mini-statues-budapest/

- id: headphones
  title: Headphones
  localTitle: Füles
  aliases:
    - Headphone
    - fejhallgató
  subject: headphones that play music
  keywords: headset, earphones
  category: culture
  district: budapest-9
  address: Müpa, Komor Marcell utca 1
  position: 47.4699, 19.071124
  accuracyMetres: 60
  access: street
  year: 2023
  status: active
  emblem: headphones
  level: waist
  looksLike: >-
    A pair of bronze headphones hooked over the end of a steel handrail.
  spot: >-
    On the handrail of the steps to the main entrance.
  description: >-
    Lean in close, because these headphones really do play music: 15 pieces, on a loop. They were
    placed in March 2023, for the concert hall's 18th birthday.
  visitorNote: >-
    The pin marks the front that faces the National Theatre, which is probably the main entrance.
  editorNote: >-
    The published pin is the middle of the building. We moved it to the front facing the National
    Theatre, which we take to be the main entrance. Confirm on site.
  sources:
    - https://funzine.hu/2023/07/11/goodapest/izgalmas-setautvonalon-fedezhetjuk-fel-kolodko-mihaly-legujabb-miniszobrait/
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/gkp332/szobrok-, Képek/fules.png
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: brewery-horses
  title: Brewery Horses
  localTitle: Söröslovak
  aliases:
    - Draft Horses
    - sörös lovak
  subject: dray horses and beer cart
  keywords: wagon, carriage, barrels
  category: history
  district: budapest-10
  address: Dreher Brewery, Dreher Antal út 3
  position: 47.490968, 19.14696
  accuracyMetres: 30
  access: street
  year: 2020
  status: active
  emblem: horse-head
  level: waist
  looksLike: >-
    Two stocky grey-green horses pulling a stack of barrels over a small humped stone bridge.
  spot: >-
    On a limestone bridge in front of the brewery.
  description: >-
    Two horses haul a cart of barrels, delivering beer as it was done in the early 1900s. The
    brewery commissioned them, and they have been pulling since July 2020.
  visitorNote: >-
    If they are not at the pin, try the works entrance, about 30 m west.
  editorNote: >-
    Two maps differ by about 30 m; the other point is west of the pin, at the works entrance.
  sources:
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - OpenStreetMap, August 2021
    - github.com/gkp332/szobrok-, Képek/lovak.png
    - github.com/peti-339/kolodko, kolodko2/sörös_lovak2.jpg
    - github.com/peti-339/kolodko, kolodko/sörös_lovak.jpg

- id: antal-dreher
  title: Antal Dreher
  localTitle: Dreher Antal
  aliases:
    - idősebb Dreher Antal
  subject: brewery founder on a barrel
  keywords: brewer, beer, keg
  category: history
  district: budapest-10
  address: Dreher Brewery, Kőbánya
  position: 47.490576, 19.146477
  accuracyMetres: 100
  access: private
  year: 2020
  status: active
  emblem: barrel
  looksLike: >-
    A man with a walking stick, standing on a beer barrel.
  spot: >-
    Inside the works, standing on a barrel.
  description: >-
    The elder Dreher stands on a barrel inside the works, walking stick in hand. The brewery
    commissioned him as one of a pair with the Brewery Horses out in front.
  visitorNote: >-
    Inside the brewery: seen only on a factory tour. The pin may mark another work named after
    Dreher, 90 m away.
  editorNote: >-
    Inside the brewery: seen only on a factory tour. The map has two works named after Dreher, 90 m
    apart, and names no sculptor, so the pin may be the wrong one.
  sources:
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021

- id: yoda
  title: Yoda
  localTitle: Yoda mester
  aliases:
    - Jedi Master
    - Star Wars
  subject: Jedi master
  keywords: Star Wars
  category: pop culture
  district: budapest-11
  address: Szent Gellért tér, metro 4 station
  position: 47.483473, 19.053841
  accuracyMetres: 60
  access: indoors
  year: 2024
  status: active
  emblem: seated-figure
  level: waist
  looksLike: >-
    A pale green, robed figure with long pointed ears, perched on a steel rail.
  spot: >-
    In the underpass, on the metal rail at the top of the escalators.
  description: >-
    The green sage of Star Wars sits at the top of the metro escalators, next to the technical
    university. He appeared just after 20 August 2024, and the transport authority made him welcome.
  visitorNote: >-
    Underground: station hours apply and GPS will be poor. The pin is the metro entrance, and he may
    be beyond the ticket check.
  editorNote: >-
    Underground: the pin is the metro entrance, GPS will be poor and station hours apply. We do not
    know whether it is before the ticket check. One article dates it to September 2024.
  sources:
    - https://funzine.hu/sl/2025/01/23/utazas/5-briljantnih-kolodkovih-skulptur-iz-preteklega-leta-ki-jih-je-vredno-obiskati-v-budimpesti-in-okolici/
    - https://funzine.hu/en/2024/11/23/goodapest-en-2/mini-statue-hopping-best-of-mihaly-kolodkos-work-in-budapest
    - github.com/krinyoo1/Kolodk-Mih-ly, Kolodk-Mih-ly-1.2/markdown/szobrok.md
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - BKK (Budapest transport) stop list, in github.com/budaidev/RealEstate, data/bkk/stops.txt
    - github.com/krinyoo1/Kolodk-Mih-ly, Kolodk-Mih-ly-1.2/Weboldal/images/statues/yoda.jpg

- id: footprint
  title: Footprint
  localTitle: Lábnyom
  aliases:
    - Khanty hunter
  subject: Khanty hunter carrying a deer
  keywords: footstep, stag, reindeer
  category: culture
  district: budapest-11
  address: Buda end of Rákóczi Bridge
  position: 47.46974, 19.063913
  accuracyMetres: 30
  access: street
  year: 2026
  status: active
  emblem: deer
  level: ground
  looksLike: >-
    A bronze hunter with a deer on his shoulders, on a rocky base in the grass.
  spot: >-
    On a rocky base in the strip of grass by the Infopark building on Neumann János utca, towards
    Pázmány Péter sétány.
  description: >-
    A Khanty hunter shoulders the deer he has killed, facing the MOL tower. Revealed at New Year
    2026, he has been read as a comment on our ecological footprint.
  editorNote: >-
    The point and the spot are one guide's.
  sources:
    - https://funzine.hu/2026/01/05/goodapest/ujabb-kolodko-szobor-bukkant-fel-a-fovaros-legmagasabb-pontjanal/
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - OpenStreetMap, August 2021

- id: leo-and-fred
  title: Leo and Fred
  localTitle: Leó és Fred
  aliases:
    - Circus caravan
    - circus lion
  subject: circus lion and his trainer
  keywords: tamer, cartoon
  category: fairy tale
  district: budapest-11
  address: Kopaszi-gát
  position: 47.465443, 19.063025
  accuracyMetres: 30
  access: street
  year: 2026
  status: active
  emblem: lion
  looksLike: >-
    A lion and his trainer resting beside a little bronze circus caravan.
  spot: >-
    On the top concrete step of the amphitheatre, between the bay house and the beach bistro.
  description: >-
    Even a circus act needs time off. The cartoon lion and his trainer take a break beside their
    wagon, in a park by the river.
  editorNote: >-
    The point and the spot are one guide's. The two venues' names are translated from its Hebrew.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: russian-warship
  title: Message (Russian Warship)
  localTitle: Üzenet
  aliases:
    - Russian Warship
    - Putin
    - Moskva
  subject: warship on a stone finger
  keywords: Moskva, battleship, cruiser, ship, middle finger
  category: history
  district: budapest-13
  address: Moszkva sétány
  position: 47.535783, 19.058104
  accuracyMetres: 40
  access: street
  year: 2022
  status: active
  emblem: battleship
  looksLike: >-
    A cigar-sized warship with a tiny Putin aboard, on a stone post shaped like a raised middle
    finger.
  spot: >-
    On top of a stone post on a small mound at the start of the promenade.
  description: >-
    A cigar-sized Putin sits in the cruiser Moskva, on top of a stone post that turns out to be a
    raised middle finger. Placed in March 2022, it quotes the defiance of the guards of Snake
    Island.
  visitorNote: >-
    If it is not at the pin, try 50 m further north.
  editorNote: >-
    One fan map shows it 50 m further north.
  sources:
    - https://rferl.org/amp/budapest-ukrainian-guerrilla-artist-russia-war/32502127.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - https://www.ukrinform.ua/rubric-culture/3429225-uzgorodskij-mitec-zrobiv-skulpturu-pro-ruskij-voennij-korabl.html
    - https://player.hu/eletmod/trabant-kolodko
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)

- id: dracula
  title: Dracula
  localTitle: Drakula
  aliases:
    - Lugosi Béla
    - Béla Lugosi
  subject: Béla Lugosi reading
  keywords: vampire, count, book
  category: pop culture
  district: budapest-14
  address: Vajdahunyad Castle, City Park
  position: 47.514732, 19.082435
  accuracyMetres: 15
  access: street
  year: 2023
  status: stolen
  emblem: vampire-dracula
  looksLike: >-
    A thin, dark figure in a high collar, sitting on a stone edge with an open book on his lap.
  spot: >-
    It sat with legs dangling, beside the castle.
  description: >-
    In May 2023 the count appeared beside Vajdahunyad Castle, legs dangling, lost in a book. He had
    the face of Béla Lugosi, whose bust is on the same castle.
  visitorNote: >-
    Reportedly taken in July 2026, though it may have been replaced since. As of 2025 the sculptor
    was said not to have claimed it as his.
  editorNote: >-
    One fan app says it was taken in July 2026 and police are looking for it; a September 2026 guide
    also says it is gone. We found no news report, and it may have been replaced. A 2025 article
    says the sculptor had not claimed it.
  sources:
    - https://funzine.hu/sl/2025/02/26/kult/9-mini-kipov-ki-cakajo-na-odkritje-v-budimpesti-navdihnjena-z-zgodovinsko-osebnostjo/
    - github.com/gkp332/szobrok-, szobor.md
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json
    - a fan's web map (repository unknown)
    - github.com/davutayd/MonuTell, src/data/monuments.js (at 3432c98^)
    - github.com/gkp332/szobrok-, Képek/drakula.png
    - github.com/peti-339/kolodko, kolodko/drakula.jpg

- id: stalins-boots
  title: Among Us (Stalin's Boots)
  localTitle: Among Us (Sztálin csizmája)
  aliases:
    - Among Us
    - Közöttünk
    - Sztálin csizmája
  subject: boots on a skateboard
  keywords: skate, dictator
  category: history
  district: budapest-14
  address: Ötvenhatosok tere, Museum of Ethnography
  position: 47.51245, 19.080041
  accuracyMetres: 60
  access: street
  year: 2022
  status: active
  mayBeGone: yes
  emblem: boots
  level: knee
  looksLike: >-
    A very small pair of dark boots, bones poking out, riding a skateboard on a low grey ledge.
  spot: >-
    On a low ledge on the Heroes' Square side of the museum.
  description: >-
    When Stalin's statue fell here in 1956, only the boots were left. This pair has bones poking out
    and rides a skateboard, to tease the ramp-shaped museum.
  visitorNote: >-
    May be gone: photographs shared in early 2025 show it, but guides from 2026 leave it out. The
    pin marks the Heroes' Square end of the museum.
  editorNote: >-
    May be gone: guides from 2026 leave it out, but we found no report of removal or theft. The pin
    marks the Heroes' Square end of the museum. Check on site before adding it to a walk. Undated
    visitors' photographs, published in February or March 2025, show it in place.
  sources:
    - https://ng.24.hu/foto/onok-kuldtek/2022/11/20/sztalin-csizmaja-miniszobor/
    - https://turizmusonline.hu/cikkek/belfold/ujabb_kolodko_miniszobor_a_fovarosban.html
    - http://www.retro.co.za/blog/?p=5257
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/peti-339/kolodko, kolodko/sztálin_csizmája.jpg
    - github.com/peti-339/kolodko, kolodko2/sztálin_csizmája2.jpg
    - github.com/peti-339/kolodko, leíras/sztálin_csizmája.md

- id: urinal
  title: Urinal
  localTitle: Piszoár
  subject: miniature urinal
  keywords: Duchamp, Fountain, pissoir, loo, WC
  category: culture
  district: budapest-14
  address: City Park, by Vajdahunyad Castle
  position: 47.516117, 19.081712
  accuracyMetres: 20
  access: street
  status: active
  mayBeGone: yes
  emblem: urinal
  looksLike: >-
    A urinal in miniature.
  spot: >-
    By the lakeside path, just north of the bridge to the castle gate.
  description: >-
    It is exactly what the title says: a urinal, in miniature. By August 2021 it had been installed
    just a few steps from the gate of Vajdahunyad Castle.
  visitorNote: >-
    May be gone: it was mapped in August 2021, but guides from 2026 leave it out.
  editorNote: >-
    May be gone: it was on the map in August 2021 and a later cycling guide mentions it, but guides
    from 2026 leave it out. We found no report of removal or theft. Check on site before adding it
    to a walk.
  sources:
    - https://dailynewshungary.com/photos-lets-discover-the-wonderful-world-of-kolodko-mini-statues-in-budapest-by-bike/kolodko-mini-statues-budapest-10
    - OpenStreetMap, August 2021

- id: vilmos-zsigmondy
  title: Vilmos Zsigmondy
  localTitle: Zsigmondy Vilmos
  aliases:
    - bather
  subject: well-driller as a bather
  keywords: engineer, spa, thermal baths, swimmer
  category: history
  district: budapest-14
  address: City Park, opposite Széchenyi Baths
  position: 47.517695, 19.082479
  accuracyMetres: 30
  access: street
  year: 2026
  status: active
  emblem: bather
  looksLike: >-
    A tiny bronze bather relaxing within one section of a metal railing.
  spot: >-
    Inside one section of the metal railing in the garden that faces Széchenyi Baths, on the Kós
    Károly sétány side.
  description: >-
    His borehole gave Széchenyi Baths their hot water, so he has earned a soak. The well-driller has
    been taking the waters himself since 14 September 2026.
  visitorNote: >-
    An older Zsigmondy memorial nearby is a different work.
  editorNote: >-
    The pin is one guide's point for the figure. The railing is not mapped.
  sources:
    - github.com/Enriquesilvac/kolodko, index.html
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)

- id: dr-bubo
  title: Dr. Bubó and the Nervous Rabbit
  localTitle: Dr. Bubó és a gyógyuló nyúl
  aliases:
    - Dr. Bubó és a gyógyuló nyúl
    - owl doctor
  subject: owl doctor and patient
  keywords: bird, physician, vet
  category: fairy tale
  district: budapest-14
  address: Bethesda Children's Hospital
  position: 47.517375, 19.087522
  accuracyMetres: 30
  access: street
  year: 2026
  status: active
  emblem: owl
  looksLike: >-
    A bronze owl doctor with his rabbit patient beside him, on a fence.
  spot: >-
    On the hospital fence at Hermina út 55, on the corner of Bethesda utca.
  description: >-
    On 10 August 2026 the owl doctor of a Hungarian cartoon opened a practice on the fence of a
    children's hospital. His patient is an anxious rabbit.
  editorNote: >-
    A public-art guide of 2026 gives this point and corner, which agree on the street map. That
    rules out the hospital's site near Ilka utca, where one fan app points.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - https://hu.wikipedia.org/wiki/Bethesda_Gyermekkórház
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest-art.json (at 8e1527b)
    - OpenStreetMap, August 2021

- id: lucky-saint-nicholas
  title: Lucky Saint Nicholas
  localTitle: Mikulás
  aliases:
    - Saint Nicholas
  subject: Saint Nicholas charm
  keywords: Claus, Father Christmas, bishop
  category: fairy tale
  district: budapest-16
  address: Erzsébetligeti Theatre
  position: 47.511039, 19.202896
  accuracyMetres: 50
  access: indoors
  status: active
  emblem: figure
  looksLike: >-
    A small figure of Saint Nicholas.
  spot: >-
    Indoors, in the foyer.
  description: >-
    A small Saint Nicholas waits in a theatre foyer, far out in the eastern suburbs. He is meant to
    bring luck, which may repay the journey.
  visitorNote: >-
    Indoors: theatre opening hours apply.
  editorNote: >-
    Indoors: theatre opening hours apply. Known from one fan app; the Hungarian title is our
    description.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)

- id: franz-liszt-airport
  title: Franz Liszt
  localTitle: Liszt Ferenc
  aliases:
    - Ferenc Liszt
  subject: composer on a suitcase
  keywords: pianist, musician
  category: culture
  district: budapest-18
  address: Liszt Ferenc Airport, Terminal 2A
  position: 47.43315, 19.261689
  accuracyMetres: 25
  access: street
  year: 2018
  status: active
  emblem: suitcase
  looksLike: >-
    A long-haired man sitting cross-legged on a suitcase, on top of a speckled granite post.
  spot: >-
    On a granite post a few steps from the bus stop.
  description: >-
    Even with the airport named after him, Liszt has to wait on his luggage. Unlike most of the
    miniatures he had an official unveiling. His older twin is in Uzhhorod.
  visitorNote: >-
    The pin dates from 2021, and he may have been moved since.
  editorNote: >-
    The pin dates from 2021; check that it has not been moved since.
  sources:
    - https://funzine.hu/sl/2025/02/26/kult/9-mini-kipov-ki-cakajo-na-odkritje-v-budimpesti-navdihnjena-z-zgodovinsko-osebnostjo/
    - github.com/gkp332/szobrok-, szobor.md
    - OpenStreetMap, August 2021
    - github.com/gkp332/szobrok-, Képek/liszt.png
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json
