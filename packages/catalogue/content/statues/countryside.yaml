# Statues in other Hungarian towns. docs/catalogue.md explains each field.
# Nobody has checked these on site. Categories, accuracies and keywords are model-labelled.
# Pins from OpenStreetMap are © OpenStreetMap contributors (ODbL).

- id: veszprem-erno-guard
  title: Ernő the Guard
  localTitle: Ernő, az őr
  aliases:
    - Der Wächter
    - Ernő őr
    - The Guard
  subject: crown guard
  keywords: soldier, sentry, watchman, guardsman
  category: history
  district: veszprem
  address: Heroes' Gate, Vár utca 2
  position: 47.095151, 17.905515
  accuracyMetres: 15
  access: street
  year: 2020
  status: active
  emblem: sentry
  level: ground
  heightCm: 30
  looksLike: >-
    A stern bronze sentry in uniform, with a letter B on his helmet, guarding a little chest.
  spot: >-
    At the foot of the gate's eastern pillar.
  description: >-
    Ernő keeps watch at the Heroes' Gate: 30 cm of bronze in the uniform of the Crown Guard. He
    stands for the town's past. A local family firm commissioned him, and a public vote chose his
    name.
  sources:
    - https://funzine.hu/2023/01/22/utazas/bronz-miniszobrok-kalauzolnak-bennunket-a-kiralynek-varosaban-veszpremben/
    - https://www.veol.hu/kultura/helyi-kultura/gerillaszobor-engedellyel-or-vigyazza-a-hosok-kapujat-veszpremben-3917375/
    - a Veszprém sightseeing app (repository unknown)
    - OpenStreetMap, August 2021
    - https://welovebalaton.hu/en/article/2020/07/29/kolodko-statuette-appears-in-veszprem-now-locals-need-to-name-him-1
    - https://veszpreminfo.hu/record/kolodko-mini-sculptures-in-veszprem
    - https://www.veszpreminfo.hu/de/der-verborgene-schatz-von-veszprem/mihaly-kolodko-odon-der-straenmusiker
    - https://www.veol.hu/kultura/helyi-kultura/kikerult-a-harmadik-veszpremi-miniszobor-4015625/

- id: veszprem-odon-busker
  title: Ödön the Busker
  localTitle: Ödön, az utcazenész
  aliases:
    - Ödön, the street musician
    - Straßenmusiker
    - utcazenész
  subject: street musician
  keywords: performer, player
  category: culture
  district: veszprem
  address: Kossuth Lajos utca, lower end
  position: 47.092788, 17.908943
  accuracyMetres: 20
  access: street
  year: 2020
  status: active
  emblem: seated-figure
  looksLike: >-
    A whistling bronze musician sitting on a big limestone suitcase, with a snail-shell instrument
    in his lap.
  spot: >-
    At the park edge opposite number 1, on the left walking down to Hangvilla.
  description: >-
    Ödön whistles away on a limestone suitcase, with a snail shell for an instrument. He is a nod to
    the street music festival, and he stands for the present.
  sources:
    - https://funzine.hu/sl/2023/07/10/utazas/mini-skulpture-okoli-blatnega-jezera-5-ocarljivih-umetnin-ki-jih-ne-smete-zamuditi/
    - https://www.veszpreminfo.hu/de/der-verborgene-schatz-von-veszprem/mihaly-kolodko-odon-der-straenmusiker
    - https://life.ko.net.ua/?p=104645
    - OpenStreetMap, August 2021
    - https://veszpreminfo.hu/record/kolodko-mini-sculptures-in-veszprem
    - https://www.veol.hu/kultura/helyi-kultura/kikerult-a-harmadik-veszpremi-miniszobor-4015625/

- id: veszprem-leonora
  title: LeoNóra, the Girl and the Lion
  localTitle: LeoNóra, a kislány és az oroszlán
  aliases:
    - Leonóra and the lion
    - Das Mädchen und der Löwe
    - Kislány és az oroszlán
  subject: girl with a lion
  category: fairy tale
  district: veszprem
  address: End of Kollégium utca, near the Margaret ruins
  position: 47.099051, 17.901117
  accuracyMetres: 15
  access: street
  year: 2020
  status: active
  emblem: lion
  level: waist
  heightCm: 25
  looksLike: >-
    A little bronze girl together with a limestone lion.
  spot: >-
    On the parapet of the footbridge over the Séd.
  description: >-
    A bronze girl and a limestone lion, 36 cm long, share the parapet of a footbridge. She recalls
    St Margaret's childhood here, and the lion points to the zoo. Together they stand for the
    future.
  sources:
    - https://funzine.hu/sl/2023/07/10/utazas/mini-skulpture-okoli-blatnega-jezera-5-ocarljivih-umetnin-ki-jih-ne-smete-zamuditi/
    - https://www.veol.hu/kultura/helyi-kultura/kikerult-a-harmadik-veszpremi-miniszobor-4015625/
    - OpenStreetMap, August 2021
    - https://veszpreminfo.hu/record/kolodko-mini-sculptures-in-veszprem
    - https://www.veszpreminfo.hu/de/der-verborgene-schatz-von-veszprem/mihaly-kolodko-odon-der-straenmusiker

- id: tihany-gomboc-artur
  title: Gombóc Artúr
  localTitle: Gombóc Artúr
  aliases:
    - Pom Pom meséi
  subject: chocolate-loving cartoon bird
  keywords: Arthur, dumpling, fat, round
  category: fairy tale
  district: tihany
  address: Pisky sétány
  position: 46.91488, 17.889208
  accuracyMetres: 20
  access: street
  year: 2020
  status: active
  emblem: plump-bird
  looksLike: >-
    A plump cartoon bird clutching a Balaton wafer bar.
  spot: >-
    On the brick wall of the promenade between the abbey and Echo Hill.
  description: >-
    The plump, chocolate-loving bird of the Pom Pom tales has been clutching a Balaton wafer bar
    here since May 2020. In case that is not enough, visitors leave him sweets.
  editorNote: >-
    Taken in for repair in January 2023 and back in place by April 2023.
  sources:
    - https://24.hu/kultura/2020/05/30/kolodko-mihaly-gomboc-artur-tihany-szobor/
    - https://index.hu/belfold/2023/04/03/gomboc-artur-kolodko-mihaly-szobor-balaton-tihany/
    - https://vaskarika.hu/hirek/reszletek/23080/eltunt_gomboc_artur_miniszobra_tihanybol
    - https://funzine.hu/sl/2023/07/10/utazas/mini-skulpture-okoli-blatnega-jezera-5-ocarljivih-umetnin-ki-jih-ne-smete-zamuditi/
    - OpenStreetMap, August 2021

- id: szigliget-caravan
  title: Car and Caravan
  localTitle: Badacsonyi lakókocsi
  aliases:
    - minikaraván
    - Volkswagen Golf
    - lakókocsi
  subject: Volkswagen towing a caravan
  keywords: VW, camping, holiday
  category: pop culture
  district: szigliget
  address: Szigliget Castle
  position: 46.804365, 17.436486
  accuracyMetres: 50
  access: ticket
  year: 2024
  status: active
  emblem: caravan
  looksLike: >-
    A little Volkswagen Golf towing a holiday caravan, with a board carried on top.
  spot: >-
    On the wall of the Benedictine tower, on the side facing Badacsony.
  description: >-
    A Golf tows a holiday caravan along the wall of the tower, with a surfboard, or perhaps a
    paddleboard, riding on top. It was posted without a word of comment, and fans had to work out
    where it was.
  visitorNote: >-
    Inside the castle: a ticket is needed and opening hours apply. The pin marks the upper castle's
    east wall.
  editorNote: >-
    Inside the castle: a ticket is needed and opening hours apply. The pin marks the upper castle's
    east wall, as the map does not name the tower. The Hungarian title comes from a headline.
  sources:
    - https://balatonica.hu/article/Badacsonyi-lakokocsi-az-uj-Kolodko-miniszobor
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)
    - https://funzine.hu/2025/08/21/balaton/meses-panoramaban-gyonyorkodhetunk-a-balaton-felvidek-gazdag-tortenelmu-varabol/
    - https://deneverszabo.blogspot.com/2014/08/

- id: vac-maria-theresa
  title: Maria Theresa
  localTitle: Mária Terézia
  aliases:
    - empress
  subject: swooning empress
  keywords: fainting, Habsburg, monarch
  category: history
  district: vac
  address: Triumphal Arch (Kőkapu), Köztársaság út
  position: 47.783579, 19.122246
  accuracyMetres: 40
  access: street
  year: 2021
  status: active
  emblem: figure-in-dress
  looksLike: >-
    A swooning empress looking skywards, one hand on her forehead and the other on her heart.
  spot: >-
    On a plinth next to the arch, with her back to it.
  description: >-
    The arch went up for Maria Theresa's visit in 1764, and legend says that she did not dare to
    drive under it. Here she has her back to it and is just about to faint.
  visitorNote: >-
    The pin marks the arch, not the figure, which may be a little to the south-east.
  editorNote: >-
    The pin marks the arch, not the figure. One guide gives the address as Köztársaság út 65, a
    little to the south-east.
  sources:
    - http://turizmusonline.hu/cikk/vegre_vac_is_kapott_egy_kolodkot
    - https://nepszava.hu/3236869_kolodko-mihaly-kiallitas-vac-capa
    - https://funzine.hu/sl/2023/03/01/potovanje/3-ocarljivi-minikipi-ki-nas-zapeljujejo-do-vaca-na-vratih-za-upogib-donave/
    - https://welovebudapest.com/en/article/2021/07/08/sights-culture-another-kolodko-statue-appears-in-vac/
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)

- id: vac-slingshot
  title: Slingshot
  localTitle: Csúzli
  subject: slingshot
  keywords: catapult, sling
  category: culture
  district: vac
  address: Pannónia House, Köztársaság út 19
  position: 47.77965, 19.126133
  accuracyMetres: 40
  access: street
  status: active
  emblem: slingshot
  looksLike: >-
    A miniature slingshot on a three-sided plinth.
  spot: >-
    On a plinth in front of the house, at the north tip of the main square.
  description: >-
    The third of the town's miniatures has a three-sided plinth on a three-sided square. It waits
    outside the home of the drawings of Ferenc Sajdik, who drew Pom Pom and the Great Angler.
  visitorNote: >-
    Known from only one article. The pin marks the house, not the figure.
  editorNote: >-
    Known from one machine-translated article, which we could read only in part. The subject is
    taken from the title and the pin from the house. In place by March 2023. Confirm on site.
  sources:
    - https://funzine.hu/sl/2023/03/01/potovanje/3-ocarljivi-minikipi-ki-nas-zapeljujejo-do-vaca-na-vratih-za-upogib-donave/
    - OpenStreetMap, August 2021 (streets and buildings, used to place the pin)

- id: vac-morzsa-and-hen
  title: Morzsa the Dog and Mother Hen
  localTitle: Morzsa kutya és Tyúkanyó
  aliases:
    - Anyám tyúkja
    - Morzsa kutya
    - tyúkanyó
  subject: dog and hen from a Petőfi poem
  category: culture
  district: vac
  address: Vác railway station, Széchenyi utca 42
  position: 47.782337, 19.132934
  accuracyMetres: 30
  access: street
  year: 2021
  status: active
  emblem: chicken
  looksLike: >-
    A little dog and a hen together on a plinth.
  spot: >-
    On their own plinth by the main station building.
  description: >-
    The dog and the hen come from Petőfi's poem Anyám tyúkja, which he wrote in Vác in February
    1848, when his parents lived in the town. They arrived at the station in July 2021, as Hungary's
    first railway, from Pest to Vác, turned 175.
  editorNote: >-
    The pin comes from one trip-planning site and falls just in front of the station. One guide uses
    the poem's title, Anyám tyúkja.
  sources:
    - https://kirandulastervezo.hu/latnivalo/vac/kolodko-morzsa-kutya-es-tyukanyo-miniszobor
    - https://welovebudapest.com/en/article/2021/07/08/sights-culture-another-kolodko-statue-appears-in-vac/
    - https://konyvesmagazin.hu/friss/kolodko_szobor_vac_petofi_anyam_tyukja.html
    - https://funzine.hu/sl/2023/03/01/potovanje/3-ocarljivi-minikipi-ki-nas-zapeljujejo-do-vaca-na-vratih-za-upogib-donave/
