# Statues outside Hungary. docs/catalogue.md explains each field.
# Nobody has checked these on site. Categories, accuracies and keywords are model-labelled.
# Pins from OpenStreetMap are © OpenStreetMap contributors (ODbL).
#
# Left out until its position is known: the original of the Budapest frog, in Perechyn, Ukraine
# (id perechyn-frog). Source:
# github.com/psorapeter/Kolodko, breki.txt

- id: stockholm-alfred-nobel
  title: Alfred Nobel
  localTitle: Alfred Nobel
  aliases:
    - Mininobel
  subject: founder of the Nobel Prize
  keywords: dynamite, inventor, chemist
  category: history
  district: stockholm
  address: Nobelgatan, Hungarian Embassy
  position: 59.332389, 18.100577
  accuracyMetres: 60
  access: street
  year: 2020
  status: active
  emblem: figure
  spot: >-
    At the embassy fence, looking at Nobelparken.
  description: >-
    From the fence of the Hungarian Embassy, Alfred Nobel looks out at Nobelparken. The sculptor's
    first piece in Scandinavia was a joint project with the embassy, marking 100 years of
    Hungarian-Swedish relations.
  visitorNote: >-
    The pin comes from a photo's location tag, so it may be some way off.
  editorNote: >-
    The pin comes from the location tag of a December 2020 photo of the sculptor, so it may be some
    way off.
  sources:
    - https://stockholm.mfa.gov.hu/swe/news/kolodko-mihaly-elso-miniszobra-stockholmban
    - https://www.mitti.se/nyheter/mininobel-pa-nobel-ser-mot-nobel-under-nobel/reptlq!19SzRg4PZTrSx9duLj@@iQ/
    - github.com/peti-339/kolodko, kolodko/Kolodko_Miháy.jpg (EXIF GPS, 17 Dec 2020)

- id: seoul-franz-liszt
  title: Franz Liszt (Seoul)
  localTitle: Liszt Ferenc
  subject: composer
  keywords: pianist, musician
  category: culture
  district: seoul
  address: In front of UNESCO House
  position: 37.5638, 126.9852
  accuracyMetres: 150
  access: street
  status: active
  emblem: musical-notes
  description: >-
    Liszt gets about: he is in Budapest, in Uzhhorod and here in Seoul too. Commissioned by the
    Hungarian cultural institute, this was the sculptor's first piece in Asia.
  visitorNote: >-
    The pin is only a rough estimate of the landmark.
  editorNote: >-
    The pin is a rough estimate of the landmark and was not checked on a map.
  sources:
    - github.com/gkp332/szobrok-, szobor.md
    - https://www.elperiodico.com/es/barcelona/20260204/chuck-norris-rana-gustavo-caballe-mercury-barcelona-budapest-126446170

- id: pula-legionary
  title: Roman Legionary (Pula)
  subject: drunk Roman legionary
  keywords: soldier, centurion, legionnaire, wine, tipsy, drunken
  category: history
  district: pula
  address: Pula Arena
  position: 44.8732, 13.8502
  accuracyMetres: 150
  status: active
  emblem: centurion-helmet
  description: >-
    The drunk legionary of Óbuda has a twin, who is no more sober. Posted at Pula's Roman
    amphitheatre, he links one Roman town with another.
  visitorNote: >-
    It may be inside the arena, which charges for entry. The pin is only a rough estimate of the
    landmark.
  editorNote: >-
    Known from one source. We do not know whether it is inside the arena, which charges for entry.
    The pin is a rough estimate of the landmark and was not checked on a map.
  sources:
    - github.com/zxbc/treasure-hunt, app/src/main/assets/kolodko-mini-statues.json

- id: barcelona-mercury-caballe
  title: Freddie Mercury and Montserrat Caballé
  localTitle: Freddie Mercury i Montserrat Caballé
  aliases:
    - Freddie Mercury
    - Montserrat Caballé
  subject: two singers
  keywords: duet, rock, opera, soprano
  category: pop culture
  district: barcelona
  address: Magic Fountain of Montjuïc
  position: 41.3712, 2.1517
  accuracyMetres: 120
  access: street
  year: 2026
  status: removed
  emblem: musical-notes
  spot: >-
    They were on a stairway leading to the fountain.
  description: >-
    In January 2026 the two singers appeared on a stairway to the Magic Fountain, in memory of their
    duet Barcelona. They had no permit, and their run lasted twelve days.
  visitorNote: >-
    Taken down by the city council, which had it in store in February 2026. The pin is only a rough
    estimate of the landmark.
  editorNote: >-
    The city council took it down and was holding it in a store in February 2026; we do not know
    what happened next. The pin is a rough estimate of the landmark and was not checked on a map.
  sources:
    - https://www.elperiodico.com/es/barcelona/20260204/chuck-norris-rana-gustavo-caballe-mercury-barcelona-budapest-126446170
    - https://www.elperiodico.com/es/barcelona/20260202/ayuntamiento-barcelona-retira-estatuas-caballe-mercury-montjuic-126371280

- id: uzhhorod-mykolaichyk
  title: St Nicholas's Helper
  localTitle: Миколайчик
  aliases:
    - Mykolaichyk
    - Mykolaychyk
    - Mikolajczyk
    - Santa's helper
    - Mikulás
  subject: St Nicholas's helper
  keywords: elf, Christmas, assistant
  category: fairy tale
  district: uzhhorod
  address: Teatralna Square
  position: 48.622069, 22.298199
  accuracyMetres: 10
  access: street
  year: 2010
  status: active
  emblem: santa-hat
  level: waist
  looksLike: >-
    St Nicholas's little helper, wearing a hat, on the riverside railing.
  spot: >-
    On the riverside railing.
  description: >-
    Uzhhorod's miniatures all began with this little helper, unveiled on 19 December 2010. Rub his
    nose and make a wish.
  sources:
    - http://tt.org.ua/en/uzhgorod-district/mini-sculptures.html
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-statue-of-liberty
  title: Little Liberty (Ungvár Lighthouse)
  localTitle: Свободка (Маяк Унгвар)
  aliases:
    - Svobodka
    - Statue of Liberty
    - Freiheitsstatue
    - Leuchtturm Ungvar
    - Szabadság-szobor
  subject: tiny Statue of Liberty
  keywords: freedom, lady, beacon, torch
  category: pop culture
  district: uzhhorod
  address: Pravoslavna Embankment 1
  position: 48.621217, 22.297856
  accuracyMetres: 20
  access: street
  year: 2011
  status: active
  emblem: liberty
  level: waist
  heightCm: 30
  looksLike: >-
    A small Statue of Liberty with a working light in her torch, dressed up on holidays.
  spot: >-
    On the footbridge railing at the Petőfi Square end.
  description: >-
    This Statue of Liberty measures 30 cm and weighs about 4 kg, and her LED torch makes her a
    lighthouse, at least in jest. She was made for the town's regatta of home-built boats, and gets
    dressed up for holidays.
  sources:
    - http://tt.org.ua/en/uzhgorod-district/mini-sculptures.html
    - https://go-to.rest/blog/de/uzhgorod-leuchtturm-mini-skulptur-svobodka
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/

- id: uzhhorod-franz-liszt
  title: Franz Liszt (Uzhhorod)
  localTitle: Ференц Ліст
  aliases:
    - Ferenc Liszt
    - Liszt Ferenc
  subject: composer
  keywords: pianist, musician
  category: culture
  district: uzhhorod
  address: Zhupanatska Square
  position: 48.624201, 22.297312
  accuracyMetres: 20
  access: street
  year: 2012
  status: active
  emblem: suitcase
  looksLike: >-
    A small figure of the composer with a suitcase.
  description: >-
    The first Liszt stood opposite the Philharmonic, and was the model for the figure at Budapest's
    airport. He was lost in a storm in 2012, railing and all, and found again, only to vanish in
    January 2017. The one on this square is his replacement.
  visitorNote: >-
    Older guides send you to the embankment, where the original stood.
  sources:
    - github.com/gkp332/szobrok-, szobor.md
    - http://uzhgorod.in/en/ferents-list-s-sculpture-that-disappeared-during-a-hurricane-was-found/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/

- id: uzhhorod-svejk
  title: The Good Soldier Švejk
  localTitle: Бравий вояк Швейк
  aliases:
    - Brave Soldier Schweik
    - Schweik
    - Švejk, a derék katona
  subject: Hašek's soldier
  category: culture
  district: uzhhorod
  address: Kyivska Embankment
  position: 48.62141, 22.297453
  accuracyMetres: 20
  access: street
  year: 2012
  status: active
  emblem: seated-figure
  level: waist
  looksLike: >-
    A soldier sitting on the railing and watching the river, holding a dumpling and his cap.
  spot: >-
    On an old stretch of railing with wartime bullet marks.
  description: >-
    Hašek's good soldier reports for duty armed with a dumpling. He is a token of Czech-Ukrainian
    friendship, and was unveiled by the author's grandson.
  visitorNote: >-
    Stolen in March 2020, but guides of 2024 and 2026 list him again.
  editorNote: >-
    Stolen in the night before 24 March; the year is worked out from the theft of the Masaryk figure
    that February. We found no report of his return.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - https://go-to.rest/place/en/mini_sculpture_brave_soldier_schweik_146
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - https://www.24-my.info/in-odessa-kidnapped-little-schweik/
    - https://go-to.rest/en/location/transcarpathia/uzhhorod/mini-skulptura-bravyi-soldat-shveyk
    - https://uzhgorod.net.ua/news/147435
    - https://podiji.ko.net.ua/?p=68044

- id: uzhhorod-kroton-knot
  title: Kroton's Knot
  localTitle: Вузол Кротона
  aliases:
    - Croton Node
    - Kroton
    - Ivan Firtsak
  subject: strongman's knot
  category: history
  district: uzhhorod
  address: Kyivska Embankment
  position: 48.621492, 22.297193
  accuracyMetres: 20
  access: street
  year: 2012
  status: active
  emblem: knot
  level: waist
  looksLike: >-
    A metal knot that forms part of the railing.
  spot: >-
    Part of the railing.
  description: >-
    A knot in the railing honours the strongman Ivan Firtsak, who toured dozens of countries and was
    known as Kroton. The smith Vasyl Kryvanych had a hand in it.
  visitorNote: >-
    It may not be by Kolodko: one catalogue credits the smith alone.
  editorNote: >-
    A catalogue of October 2026 credits Vasyl Kryvanych alone, and dates it to 2014.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-havrylo-hliuk
  title: Havrylo Hliuk
  localTitle: Гаврило Глюк
  aliases:
    - Gabriel Gluck
    - Glück Gábor
    - Havryil Hliuk
  subject: painter in a jeep
  keywords: artist, car
  category: culture
  district: uzhhorod
  address: Havryla Hliuka Square
  position: 48.625797, 22.302832
  accuracyMetres: 20
  access: street
  year: 2012
  status: active
  emblem: jeep
  looksLike: >-
    A painter at the wheel of a Willys jeep, with an easel on board.
  description: >-
    The Transcarpathian painter used to drive his Willys up into the mountains to paint. Here he is,
    still at the wheel.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-carpathia
  title: Carpathia
  localTitle: Карпатія
  aliases:
    - Carpathia gőzhajó
    - steamboat
  subject: Titanic rescue ship
  keywords: steamer, steamship, liner
  category: history
  district: uzhhorod
  address: Teatralna Square
  position: 48.622083, 22.298086
  accuracyMetres: 10
  access: street
  year: 2013
  status: active
  emblem: dreadnought
  level: waist
  looksLike: >-
    A little steamship with tiny portholes, on the quay railing.
  spot: >-
    On the quay railing, a few metres from St Nicholas's Helper.
  description: >-
    The steamer that rescued the survivors of the Titanic shares her name with the local mountains.
    She tied up at this railing as the town's seventh miniature.
  editorNote: >-
    Two sources date it to April 2013; one says 2012.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - https://old.day.kyiv.ua/en/profile/viktoria-sabo
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit

- id: uzhhorod-jihlava-hedgehogs
  title: Jihlava Hedgehogs
  localTitle: Їглавські їжачки
  aliases:
    - three hedgehogs
  subject: hedgehog family
  category: culture
  district: uzhhorod
  address: Kyivska Embankment
  position: 48.622293, 22.294021
  accuracyMetres: 20
  access: street
  year: 2013
  status: active
  emblem: hedgehog
  level: waist
  looksLike: >-
    Three little hedgehogs on the railing.
  spot: >-
    On the railing.
  description: >-
    This hedgehog family is the emblem of Jihlava, Uzhhorod's Czech twin town, and was made with the
    smith Vasyl Kryvanych. There were four of them, but the smallest was given to Jihlava's mayor.
  sources:
    - http://uzhgorod.in/en/uzhgorod-is-filled-with-hedgehogs-photos-uzhgorod-in/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-jon-lord
  title: Jon Lord
  localTitle: Джон Лорд
  aliases:
    - John Lord
    - Deep Purple
  subject: Deep Purple keyboardist
  keywords: rock, organist, musician
  category: pop culture
  district: uzhhorod
  address: Nezalezhnosti Embankment
  position: 48.622475, 22.296944
  accuracyMetres: 20
  access: street
  year: 2014
  status: active
  emblem: seated-figure
  level: waist
  looksLike: >-
    A seated, long-haired musician in flared trousers and headphones, with a cigarette in his hand.
  spot: >-
    On the railing at the start of the lime avenue.
  description: >-
    The keyboard player and co-founder of Deep Purple appears in flares and headphones. His fans
    went round the bars collecting coins for the statue. The original was lost, and Roman Murnyk
    made it again.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-rubiks-cube
  title: Rubik's Cube (Uzhhorod)
  localTitle: Кубик Рубіка
  aliases:
    - Rubik-kocka
  subject: puzzle cube
  category: culture
  district: uzhhorod
  address: Steps to the footbridge, Pravoslavna Embankment
  position: 48.621257, 22.297796
  accuracyMetres: 20
  access: street
  year: 2014
  status: active
  emblem: puzzle-cube
  level: waist
  looksLike: >-
    A bronze puzzle cube on the stair railing.
  spot: >-
    On the stair railing, next to Little Liberty.
  description: >-
    The puzzle got this statue for its 40th birthday. It was unveiled on 22 December 2014, with the
    Hungarian consul among the guests.
  sources:
    - https://go-to.rest/blog/de/zauberw-rfel-mini-skulptur
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/

- id: uzhhorod-little-uzh
  title: Little Uzh
  localTitle: Малий Уж
  aliases:
    - Small Uzh
    - two fish
  subject: a lost river branch
  category: history
  district: uzhhorod
  address: Fedyntsia Street, by the Hirchychne Zerno passage
  position: 48.625091, 22.298392
  accuracyMetres: 20
  access: street
  year: 2015
  status: active
  emblem: double-fish
  looksLike: >-
    Two stainless-steel fish with shiny scales.
  description: >-
    Until about 1930 an arm of the river Uzh ran here, and it once drove a watermill. The water has
    vanished, and this miniature marks where it flowed.
  sources:
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-michael-strank
  title: Michael Strank
  localTitle: Майкл Стренк
  aliases:
    - Michael Strenk
  subject: Iwo Jima marine
  keywords: soldier, flag, American
  category: history
  district: uzhhorod
  address: Tykha Street
  position: 48.625937, 22.296445
  accuracyMetres: 10
  access: street
  year: 2015
  status: active
  emblem: figure
  spot: >-
    In front of a school entrance.
  description: >-
    Michael Strank, a US Marine sergeant of Lemko descent, was one of the men who raised the flag on
    Iwo Jima. You may have seen him portrayed in Flags of Our Fathers.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-bela-bartok
  title: Béla Bartók
  localTitle: Бейла Барток
  aliases:
    - Bartók Béla
    - Beila Bartok
  subject: composer
  keywords: pianist, musician
  category: culture
  district: uzhhorod
  address: Pravoslavna Embankment 12
  position: 48.62056, 22.29967
  accuracyMetres: 25
  access: street
  year: 2015
  status: active
  emblem: musical-notes
  level: waist
  looksLike: >-
    A small figure of the composer holding a phonograph.
  spot: >-
    On the railing opposite the Hungarian consulate.
  description: >-
    The composer, who collected Ukrainian folk songs, has a place on the railing opposite the
    Hungarian consulate. He was unveiled on 25 September 2015, to mark 70 years since his death.
    That figure was lost, and Roman Murnyk made it again.
  visitorNote: >-
    If he is not at the pin, try 25 m further south.
  editorNote: >-
    Two catalogues put him near 48.62033, 22.29970.
  sources:
    - https://go-to.rest/place/de/bale_bartoks_miniskulptur_170
    - an Uzhhorod city guide app (repository not confirmed)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-harry-houdini
  title: Harry Houdini (Uzhhorod)
  localTitle: Гаррі Гудіні
  aliases:
    - Houdini
  subject: escape artist
  keywords: magician, illusionist, escapologist
  category: culture
  district: uzhhorod
  address: Bohdan Khmelnytsky Square
  position: 48.621356, 22.286929
  accuracyMetres: 20
  access: street
  year: 2015
  status: active
  emblem: padlock
  looksLike: >-
    The escape artist on a metal pedestal hung with padlocks.
  spot: >-
    On a pedestal hung with padlocks, in front of Hotel Uzhhorod.
  description: >-
    People hang padlocks on Houdini's pedestal, so that the escape artist will undo their troubles.
    His grandmother is said to have lived nearby. The first cast went to Budapest.
  sources:
    - https://ua.igotoworld.com/en/poi_object/88312_skulptura-garri-gudini.htm
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-andy-warhol
  title: Andy Warhol
  localTitle: Енді Уорхол
  aliases:
    - Warhol
  subject: pop artist with a camera
  category: pop culture
  district: uzhhorod
  address: Bokshay Art Museum, Zhupanatska 3
  position: 48.625372, 22.296508
  accuracyMetres: 20
  access: street
  year: 2014
  status: active
  emblem: photo-camera
  looksLike: >-
    A man on the museum railing, watching the street through a camera.
  spot: >-
    On the museum railing.
  description: >-
    While you look for him, the pop artist is watching you through his camera. Warhol, whose parents
    were Rusyns from Miková, has picked a spot at the regional art museum.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-mykola-shuhai
  title: Mykola Shuhai
  localTitle: Микола Шугай
  aliases:
    - Mykola Shugai
    - Mykola Shuhay
    - Suhaj
  subject: Carpathian outlaw
  keywords: bandit, robber, brigand
  category: history
  district: uzhhorod
  address: Olbrachta Street
  position: 48.620629, 22.303882
  accuracyMetres: 20
  access: street
  year: 2015
  status: active
  emblem: figure
  spot: >-
    On the railing at the Pid Zamkom café.
  description: >-
    The Carpathian outlaw was a bandit to some and a Robin Hood to others. Ivan Olbracht made him
    the hero of a novel in 1933, and here he is in the street that bears the novelist's name.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-csontvary
  title: Tivadar Csontváry Kosztka
  localTitle: Тівадар Чонтварі Костка
  aliases:
    - Csontváry Kosztka Tivadar
    - Tivadar Chontavari Kostka
  subject: painter on skates
  keywords: artist, skater, skating
  category: culture
  district: uzhhorod
  address: Pravoslavna Embankment
  position: 48.621237, 22.298118
  accuracyMetres: 20
  access: street
  year: 2016
  status: active
  emblem: ice-skate
  level: waist
  looksLike: >-
    A painter on skates, gliding along the railing.
  spot: >-
    On the railing a few metres from the footbridge.
  description: >-
    The Hungarian painter, who went to school in this town, glides along the railing on skates. The
    pose is taken from his own memories.
  editorNote: >-
    Moved in 2023. A point of October 2026 is 7 m from this pin, so the pin stands.
  sources:
    - https://rferl.org/amp/budapest-ukrainian-guerrilla-artist-russia-war/32502127.html
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-istvan-laudon
  title: István Laudon
  localTitle: Іштван Лаудон
  aliases:
    - Laudon István
    - Mini-Laudon
  subject: teacher and botanist
  category: history
  district: uzhhorod
  address: Ferenc Rákóczi Street 5
  position: 48.625974, 22.292749
  accuracyMetres: 20
  access: street
  year: 2018
  status: active
  emblem: three-leaves
  looksLike: >-
    A bronze man on a fence, holding three leaves of an exotic plant.
  spot: >-
    On the fence of his former arboretum.
  description: >-
    This local teacher and naturalist brought plants home from his travels. Only a small square of
    his garden is left, and he keeps it company from the fence.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://zakarpat.brovdi.art/en/publication/v-uzhgorodi-vidkrili-dvi-novi-mini-skulpturki-mihajla-kolodka
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-bercsenyi-and-csaky
  title: Miklós Bercsényi and Krisztina Csáky
  localTitle: Міклош Берчені і Крістіна Чакі
  aliases:
    - Bercsényi Miklós és Csáky Krisztina
    - Miklos Berceny and Christina Csaki
  subject: noble lovers
  keywords: count, countess, couple
  category: history
  district: uzhhorod
  address: Pravoslavna Embankment
  position: 48.6209, 22.298636
  accuracyMetres: 20
  access: street
  year: 2015
  status: active
  emblem: lovers
  looksLike: >-
    A count and countess about to kiss, with the man on the left.
  description: >-
    The count and countess of Uzhhorod Castle are caught in the moment before a kiss. At other times
    he was a leader of the Hungarian war of independence.
  editorNote: >-
    The street name is worked out from the pin.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-ferenc-erkel
  title: Ferenc Erkel
  localTitle: Ференц Еркель
  aliases:
    - Erkel Ferenc
  subject: opera composer
  keywords: musician, anthem
  category: culture
  district: uzhhorod
  address: Petőfi Square 20
  position: 48.619536, 22.295789
  accuracyMetres: 20
  access: street
  year: 2018
  status: active
  emblem: g-clef
  looksLike: >-
    The composer seated on a piece of stone grooved like a musical stave.
  spot: >-
    On the wall by the children's art school entrance.
  description: >-
    The founder of Hungarian national opera sits on a stone from one of the town's old bridges. Look
    at its grooves, and you may see a musical stave.
  sources:
    - https://www.0312.ua/amp/news/2187078/kolekcia-unikalnih-uzgorodskih-mini-skulpturok-popovnilas-novinkou
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/

- id: uzhhorod-ferenc-kolcsey
  title: Ferenc Kölcsey
  localTitle: Ференц Келчеї
  aliases:
    - Kölcsey Ferenc
    - Ferenc Kelcey
  subject: poet
  keywords: writer, anthem
  category: culture
  district: uzhhorod
  address: Hungarian House
  position: 48.61499, 22.30117
  accuracyMetres: 20
  year: 2019
  status: active
  emblem: seated-figure
  looksLike: >-
    A thoughtful bronze poet sitting on the railing.
  spot: >-
    Seated on the railing.
  description: >-
    The Hungarian poet and politician took his seat on the railing of the Hungarian House on 30
    January 2019. That made him the town's 38th miniature.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-janos-arany
  title: János Arany
  localTitle: Янош Арань
  aliases:
    - Arany János
    - Janos Aran
  subject: poet
  keywords: writer
  category: culture
  district: uzhhorod
  address: Uzhhorod National University, Universytetska Street 14
  position: 48.635215, 22.290656
  accuracyMetres: 40
  access: indoors
  year: 2018
  status: active
  emblem: figure
  looksLike: >-
    A fist-sized figure of the poet.
  spot: >-
    In the main university building; we do not know where inside.
  description: >-
    A poet no bigger than a fist was placed on 25 October 2018, for the 55th year of the Hungarian
    philology department. In 2025 he left its corridor for the university's main building.
  visitorNote: >-
    Indoors, in a university building.
  editorNote: >-
    A catalogue of October 2026 reports the move, but not the place within the building.
  sources:
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-holy-crown
  title: Holy Crown
  localTitle: Свята корона
  aliases:
    - Crown of Saint Stephen
  subject: Hungarian crown on a cushion
  keywords: royal, Saint Stephen
  category: history
  district: uzhhorod
  address: Pravoslavna Embankment
  position: 48.62015, 22.29938
  accuracyMetres: 30
  access: street
  year: 2019
  status: active
  emblem: imperial-crown
  looksLike: >-
    A bronze crown on a cushion, on a rectangular pedestal inscribed in Hungarian.
  spot: >-
    Probably on a pedestal of its own, in front of the Hungarian consulate's fence.
  description: >-
    You do not often find a crown left out in the street. This copy of St Stephen's has rested here
    on its cushion since 19 March 2019.
  editorNote: >-
    Earlier sources put it on the railing.
  sources:
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - http://patrioty.org.ua/politic/svidoma-provokatsiia-henkonsulstvo-uhorshchyny-bez-pohodzhennia-vstanovylo-v-uzhhorodi-imperskyi-pamiatnyk-foto-271512.html

- id: uzhhorod-chief-worm
  title: Chief Worm (Uzhhorod)
  localTitle: Черв'ячок Кукоц
  aliases:
    - Kukots
    - The Little Worm Kukots
    - Főkukac
  subject: cartoon bait worm
  keywords: earthworm, grub, larva, fishing, angler
  category: fairy tale
  district: uzhhorod
  address: Embankment by the Philharmonic
  position: 48.621585, 22.299434
  accuracyMetres: 20
  access: street
  year: 2016
  status: active
  emblem: plump-worm
  looksLike: >-
    A little bronze cartoon worm hiding behind a railing post.
  spot: >-
    Behind a railing post near the steps to the river.
  description: >-
    The twin of Budapest's cartoon bait worm was unveiled by the river in November 2016. Anglers rub
    his nose for luck.
  visitorNote: >-
    Stolen in 2020. Roman Murnyk restored him, and the pin marks his new place.
  sources:
    - https://cbc-artspace.com/locations/az-ungvari-miniszobrok-mini-skulpturi-uzhgoroda/
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-hanukkiah
  title: Hanukkiah
  localTitle: Ханукія
  aliases:
    - Hanukkah
    - menorah
    - Chanukia
  subject: Hanukkah lamp
  keywords: menorah, candelabrum, candlestick, Jewish
  category: culture
  district: uzhhorod
  address: Yevhen Fentsyk Square
  position: 48.621544, 22.299479
  accuracyMetres: 20
  access: street
  year: 2016
  status: active
  emblem: hanukkiah
  level: waist
  looksLike: >-
    A small bronze Hanukkah candelabrum on the railing.
  spot: >-
    On the railing.
  description: >-
    The lamp of the Jewish festival of lights has a place on the railing. Unveiled on 27 December
    2016, it was the town's 27th miniature.
  sources:
    - https://go-to.rest/de/location/page/91
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-united-ukraine
  title: United Ukraine
  localTitle: Єдина
  aliases:
    - Chocolate Ukraine
    - United Chocolate
    - The Only One
  subject: chocolate bar shaped like Ukraine
  keywords: map, candy
  category: history
  district: uzhhorod
  address: Dovzhenka Street, opposite Poshtova Square
  position: 48.624524, 22.29567
  accuracyMetres: 20
  access: street
  year: 2016
  status: active
  emblem: chocolate-bar
  looksLike: >-
    A chocolate bar in the outline of Ukraine, fixed to a stone wall.
  spot: >-
    On a wall; very hard to see.
  description: >-
    Here Ukraine is a bar of chocolate that everyone wants to bite, made to mark 25 years of
    independence. Be patient: one visitor searched for 15 minutes.
  editorNote: >-
    The year is worked out from the 25th anniversary of independence.
  sources:
    - https://go-to.rest/place/en/mini_sculpture_united_ukraine_164/
    - https://ecency.com/hive-165469/@scrodinger/mini-sculptures-small-but-weighty-reasons-to-visit-uzhhorod-10-united-ukraine-ua-en
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-hasta-la-vista-lenin
  title: Hasta la vista, Lenin
  localTitle: Hasta la vista, Lenin!
  aliases:
    - Auf Wiedersehen Lenin
    - railway carriage
  subject: Lenin's railway carriage
  keywords: train, wagon, communist
  category: history
  district: uzhhorod
  address: By the bus and railway stations
  position: 48.609164, 22.298584
  accuracyMetres: 10
  access: street
  year: 2017
  status: active
  emblem: railway-carriage
  looksLike: >-
    A small, closed bronze railway carriage, with a bust of Lenin visible through the gaps.
  description: >-
    A hundred years after the October Revolution, Lenin gets a mock farewell by the station, with a
    First World War carriage to leave in. It was made with the smith Roman Murnyk.
  sources:
    - https://go-to.rest/blog/de/mini-skulptur-hasta-la-vista-lenin
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-napoleon
  title: Napoleon
  localTitle: Наполеон Бонапарт
  aliases:
    - Napoleon Bonaparte
    - Napóleon
  subject: French emperor
  keywords: Bonaparte
  category: history
  district: uzhhorod
  address: Korytnianska Street 6, on the southern edge of town
  position: 48.595023, 22.314556
  accuracyMetres: 20
  year: 2018
  status: active
  emblem: figure
  spot: >-
    By the car park entrance opposite the Dik bakery.
  description: >-
    Napoleon never came to Uzhhorod, but the film Waterloo was shot nearby. The emperor keeps his
    distance on the southern edge of town, far from the other miniatures.
  visitorNote: >-
    If he is not opposite the bakery, try its grounds.
  editorNote: >-
    The pin is midway between two catalogues' points, which are 9 m apart.
  sources:
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)

- id: uzhhorod-meteorite
  title: Kniahynia Meteorite
  localTitle: Метеорит «Княгиня»
  subject: meteorite and its finder
  keywords: meteor, asteroid, space rock
  category: history
  district: uzhhorod
  address: Petőfi Square
  position: 48.619794, 22.295586
  accuracyMetres: 15
  access: street
  year: 2018
  status: active
  emblem: asteroid
  looksLike: >-
    A model meteorite with a tiny human figure.
  description: >-
    On 9 June 1866 a meteorite burst over the village of Kniahynia. This model of it was unveiled in
    May 2018, with a tiny figure to stand for its finder.
  sources:
    - https://zakarpat.brovdi.art/en/publication/v-uzhgorodi-vidkrili-dvi-novi-mini-skulpturki-mihajla-kolodka
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-eiffel-tower
  title: Eiffel Tower
  localTitle: Ейфелева вежа
  subject: tiny Eiffel Tower
  keywords: Paris
  category: culture
  district: uzhhorod
  address: Kapitulna Street 9, at Dukhnovycha Street
  position: 48.622905, 22.301648
  accuracyMetres: 15
  access: street
  year: 2015
  status: active
  emblem: eiffel-tower
  looksLike: >-
    A tiny Eiffel Tower fixed to an old street lamp.
  spot: >-
    On an old street lamp near the cathedral.
  description: >-
    Paris in miniature, fixed to a street lamp. It was made for the French culture days of 2015, and
    the French consul came to see it unveiled.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-hallom
  title: Hallom
  subject: early telephone
  category: history
  district: uzhhorod
  address: Poshtova Square
  position: 48.623759, 22.295034
  accuracyMetres: 15
  access: street
  year: 2017
  status: active
  emblem: rotary-phone
  looksLike: >-
    A bulky, old-fashioned telephone in miniature bronze.
  spot: >-
    Near the steps, by the main post office.
  description: >-
    Hallom is Hungarian for "I hear". This early telephone honours Tivadar Puskás, a pioneer of the
    telephone exchange, and was unveiled on 17 September 2017.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-liberty-bell
  title: Liberty Bell (Hryhorii Zhatkovych)
  localTitle: Григорій Жаткович
  subject: governor on a bell
  category: history
  district: uzhhorod
  address: Zhupanatska Square
  position: 48.625039, 22.296608
  accuracyMetres: 30
  access: street
  year: 2017
  status: active
  emblem: ringing-bell
  looksLike: >-
    A small man sitting on a bell.
  spot: >-
    In front of the Bokshay Art Museum.
  description: >-
    Hryhorii Zhatkovych was the first governor of Subcarpathian Rus. He grew up and studied law in
    the United States, and here he takes his seat on the Liberty Bell.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor. The two sources'
    pins are 26 m apart.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://vesti.dp.ua/v-ukrayini-popovnilasya-kolekciya-mini-skulptur-foto

- id: uzhhorod-al-idrisi
  title: Muhammad al-Idrisi
  localTitle: Мухаммад аль-Ідрісі
  subject: Arab mapmaker
  keywords: cartographer, geographer
  category: history
  district: uzhhorod
  address: Koriatovycha Square 1
  position: 48.624123, 22.29801
  accuracyMetres: 15
  access: street
  year: 2015
  status: active
  emblem: seated-figure
  looksLike: >-
    A mapmaker sitting at a little table.
  spot: >-
    Opposite the Kobzar bookshop.
  description: >-
    The Arab mapmaker worked at the court of Roger II of Sicily. The town has a reason to remember
    him: his work is said to hold the first mention of Uzhhorod.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor. It says that Roman
    Murnyk restored the piece.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-manneken-pis
  title: One Step to Europe (Manneken Pis)
  localTitle: За крок до Європи
  subject: copy of the Brussels boy
  keywords: peeing, pissing, Belgian
  category: culture
  district: uzhhorod
  address: Dytiacha Street 1H
  position: 48.642426, 22.310458
  accuracyMetres: 15
  access: street
  year: 2015
  status: active
  emblem: figure
  looksLike: >-
    A small copy of the Manneken Pis on a drinking fountain.
  spot: >-
    On a drinking fountain in front of the Kilikia restaurant.
  description: >-
    The boy of the Brussels fountain has a small copy here, on a fountain of his own. The Slovak
    border is only about 2 km away.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-prince-laborets
  title: Prince Laborets
  localTitle: Князь Лаборець
  subject: legendary prince tied to a sword
  category: history
  district: uzhhorod
  address: Uzhhorod Castle, Kapitulna Street
  position: 48.621081, 22.305645
  accuracyMetres: 15
  year: 2016
  status: active
  emblem: sword-in-stone
  looksLike: >-
    A bronze figure roped to the hilt of a sword stuck in stone.
  spot: >-
    On the castle wall near the entrance.
  description: >-
    Laborets is said to have founded the town and its fortress. In the legend he is caught, and
    hanged beside the river that now carries his name.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: uzhhorod-swan-lake
  title: Swan Lake
  localTitle: Лебедине озеро
  subject: television showing a ballet
  keywords: ballerinas, dancers
  category: history
  district: uzhhorod
  address: Kyivska Embankment at Masaryk Bridge
  position: 48.622102, 22.286979
  accuracyMetres: 15
  access: street
  year: 2017
  status: active
  emblem: tv
  looksLike: >-
    An old bronze television set with a ballet scene on its screen.
  spot: >-
    At the start of the bridge railing, near Hotel Uzhhorod.
  description: >-
    During the coup of August 1991, Soviet television showed Swan Lake. On this set, near the
    regional television tower, the ballet is still running.
  visitorNote: >-
    Only one source credits this piece to Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json
    - https://vesti.dp.ua/v-ukrayini-popovnilasya-kolekciya-mini-skulptur-foto

- id: uzhhorod-mozart
  title: Wolfgang Amadeus Mozart
  localTitle: Амадей Моцарт
  subject: composer
  keywords: musician
  category: culture
  district: uzhhorod
  address: Voloshyna Street 11
  position: 48.623275, 22.299768
  accuracyMetres: 15
  year: 2015
  status: active
  emblem: musical-notes
  spot: >-
    In the music school courtyard.
  description: >-
    The composer hides in the yard of a music school. His youngest son worked in Lviv.
  visitorNote: >-
    You can see it only when the school grounds are open. Only one source credits this piece to
    Kolodko.
  editorNote: >-
    Only one source, a city app of October 2026, names Kolodko as the sculptor.
  sources:
    - github.com/hullss/uzhhorod-app, backend/src/main/resources/mini-sculptures.json (at e799590)
    - github.com/rect2m/A_journey_through_miniature_Uzhhorod, Database/Data/data.json

- id: munich-pumuckl
  title: Pumuckl (Thirst)
  localTitle: Pumuckl - Durst
  subject: cartoon goblin
  keywords: kobold, imp, gnome, elf
  category: fairy tale
  district: munich
  address: Near Lenbachplatz
  position: 48.141305, 11.569439
  accuracyMetres: 20
  year: 2022
  status: active
  emblem: figure
  description: >-
    The goblin comes from the television series Meister Eder und sein Pumuckl, whose animation was
    Hungarian. Hungarians call him Pumukli. The figure is unofficial, but the city lets it stay.
  visitorNote: >-
    This is not the Pumuckl fountain in Luitpoldpark, which is by Claus Nageler.
  editorNote: >-
    Known from one OpenStreetMap node, which names Kolodko and links to his site.
  sources:
    - github.com/daddycoolix/triparty, data/muenchen/osm_art.json (at a452dc6; OpenStreetMap node 10043773740)
    - github.com/daddycoolix/triparty, work/muenchen/build/art/muenchen/c01.py (at a452dc6)
