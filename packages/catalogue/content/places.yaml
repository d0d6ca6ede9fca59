# Places to steer by. Positions are © OpenStreetMap contributors (ODbL), and the metro's are from
# BKK's open timetable data. English names and aliases are model-labelled.
# A Budapest station needs its "bank", so that it is not offered for a statue across the Danube.

- id: metro-arany-janos-utca
  name: Arany János utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.50306, 19.05453
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00956)

- id: metro-astoria
  name: Astoria
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.49436, 19.06002
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01018)

- id: metro-bajcsy-zsilinszky-ut
  name: Bajcsy-Zsilinszky út
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.49988, 19.05533
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00996)

- id: metro-bajza-utca
  name: Bajza utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.51132, 19.07249
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01100)

- id: metro-batthyany-ter
  name: Batthyány tér
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M2
  position: 47.50636, 19.03911
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00062)

- id: metro-bikas-park
  name: Bikás park
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M4
  position: 47.46500, 19.03338
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056217)

- id: metro-blaha-lujza-ter
  name: Blaha Lujza tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.49710, 19.07060
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01291)

- id: metro-corvin-negyed
  name: Corvin-negyed
  aliases:
    - Corvin Quarter
    - Ferenc körút
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.48587, 19.06998
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01188)

- id: metro-deak-ferenc-ter
  name: Deák Ferenc tér
  aliases:
    - Deák tér
    - Deák Square
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
    - M2
    - M3
  position: 47.49777, 19.05451
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00954)

- id: metro-deli-palyaudvar
  name: Déli pályaudvar
  aliases:
    - Déli
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M2
  position: 47.50037, 19.02480
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00093)

- id: metro-dozsa-gyorgy-ut
  name: Dózsa György út
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.52459, 19.06332
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02680)

- id: metro-ecseri-ut
  name: Ecseri út
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.47089, 19.11092
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01493)

- id: metro-ferenciek-tere
  name: Ferenciek tere
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.49314, 19.05589
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00952)

- id: metro-forgach-utca
  name: Forgách utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.53924, 19.06951
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02682)

- id: metro-fovam-ter
  name: Fővám tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M4
  position: 47.48640, 19.05732
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056225)

- id: metro-goncz-arpad-varoskozpont
  name: Göncz Árpád városközpont
  aliases:
    - Árpád híd
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.53272, 19.06680
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02637)

- id: metro-gyongyosi-utca
  name: Gyöngyösi utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.54889, 19.07326
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02684)

- id: metro-hatar-ut
  name: Határ út
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.46539, 19.12667
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01541)

- id: metro-hosok-tere
  name: Hősök tere
  aliases:
    - Heroes' Square
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.51425, 19.07684
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01102)

- id: metro-ii-janos-pal-papa-ter
  name: II. János Pál pápa tér
  aliases:
    - Pope John Paul II Square
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M4
  position: 47.49530, 19.07724
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056231)

- id: metro-kalvin-ter
  name: Kálvin tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
    - M4
  position: 47.48963, 19.06165
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056227)

- id: metro-kelenfold-vasutallomas
  name: Kelenföld vasútállomás
  aliases:
    - Kelenföld Station
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M4
  position: 47.46430, 19.01972
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056215)

- id: metro-keleti-palyaudvar
  name: Keleti pályaudvar
  aliases:
    - Keleti
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
    - M4
  position: 47.50009, 19.08179
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056233)

- id: metro-kobanya-kispest
  name: Kőbánya-Kispest
  aliases:
    - Köki
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.46344, 19.14862
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01543)

- id: metro-kodaly-korond
  name: Kodály körönd
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.50923, 19.06934
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01095)

- id: metro-kossuth-lajos-ter
  name: Kossuth Lajos tér
  aliases:
    - Kossuth tér
    - Kossuth Square
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.50547, 19.04662
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00958)

- id: metro-lehel-ter
  name: Lehel tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.51812, 19.06055
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02613)

- id: metro-mexikoi-ut
  name: Mexikói út
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.51961, 19.09109
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02887)

- id: metro-moricz-zsigmond-korter
  name: Móricz Zsigmond körtér
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M4
  position: 47.47736, 19.04727
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056221)

- id: metro-nagyvarad-ter
  name: Nagyvárad tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.47916, 19.08954
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01252)

- id: metro-nepliget
  name: Népliget
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.47552, 19.09869
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01282)

- id: metro-nyugati-palyaudvar
  name: Nyugati pályaudvar
  aliases:
    - Nyugati
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.51077, 19.05611
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00936)

- id: metro-oktogon
  name: Oktogon
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.50508, 19.06317
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01085)

- id: metro-opera
  name: Opera
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.50224, 19.05887
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01079)

- id: metro-ors-vezer-tere
  name: Örs vezér tere
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.50319, 19.13631
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01749)

- id: metro-pillango-utca
  name: Pillangó utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.50131, 19.12006
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01742)

- id: metro-pottyos-utca
  name: Pöttyös utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.46842, 19.11736
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01878)

- id: metro-puskas-ferenc-stadion
  name: Puskás Ferenc Stadion
  aliases:
    - Stadionok
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M2
  position: 47.50027, 19.10599
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS004521)

- id: metro-rakoczi-ter
  name: Rákóczi tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M4
  position: 47.49272, 19.07182
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056229)

- id: metro-semmelweis-klinikak
  name: Semmelweis Klinikák
  aliases:
    - Klinikák
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.48283, 19.07918
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01232)

- id: metro-szechenyi-furdo
  name: Széchenyi fürdő
  aliases:
    - Széchenyi Baths
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.51750, 19.08098
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02696)

- id: metro-szell-kalman-ter
  name: Széll Kálmán tér
  aliases:
    - Moszkva tér
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M2
  position: 47.50698, 19.02483
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF02480)

- id: metro-szent-gellert-ter
  name: Szent Gellért tér
  localName: Szent Gellért tér – Műegyetem
  aliases:
    - Gellért tér
    - Gellért Square
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M4
  position: 47.48324, 19.05425
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056223)

- id: metro-ujbuda-kozpont
  name: Újbuda-központ
  kind: metro
  town: Budapest
  bank: Buda
  lines:
    - M4
  position: 47.47393, 19.04631
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CS056219)

- id: metro-ujpest-kozpont
  name: Újpest-központ
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.56043, 19.08993
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00912)

- id: metro-ujpest-varoskapu
  name: Újpest-városkapu
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M3
  position: 47.55901, 19.07942
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00897)

- id: metro-vorosmarty-ter
  name: Vörösmarty tér
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.49680, 19.05058
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF00964)

- id: metro-vorosmarty-utca
  name: Vörösmarty utca
  kind: metro
  town: Budapest
  bank: Pest
  lines:
    - M1
  position: 47.50721, 19.06632
  source: BKK GTFS, 18 May 2025, via urbanicsandras/budapest_time_travel budapest_gtfs/stops.txt at 95281cd (stop CSF01092)

- id: keleti-station
  name: Keleti Station
  localName: Keleti pályaudvar
  aliases:
    - Budapest-Keleti
    - Eastern Railway Station
  kind: station
  town: Budapest
  bank: Pest
  position: 47.50041, 19.08398
  source: OpenStreetMap, July 2026 (node/3141893115)

- id: nyugati-station
  name: Nyugati Station
  localName: Nyugati pályaudvar
  aliases:
    - Budapest-Nyugati
    - Western Railway Station
  kind: station
  town: Budapest
  bank: Pest
  position: 47.51061, 19.05755
  source: OpenStreetMap, August 2021

- id: deli-station
  name: Déli Station
  localName: Déli pályaudvar
  aliases:
    - Budapest-Déli
    - Southern Railway Station
  kind: station
  town: Budapest
  bank: Buda
  position: 47.50009, 19.02475
  source: OpenStreetMap, August 2021

- id: arpad-bridge
  name: Árpád Bridge
  localName: Árpád híd
  kind: bridge
  town: Budapest
  position: 47.53812, 19.05193
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: margaret-bridge
  name: Margaret Bridge
  localName: Margit híd
  aliases:
    - Margit Bridge
  kind: bridge
  town: Budapest
  position: 47.51458, 19.04367
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: chain-bridge
  name: Chain Bridge
  localName: Széchenyi lánchíd
  aliases:
    - Széchenyi Chain Bridge
    - Lánchíd
  kind: bridge
  town: Budapest
  position: 47.49904, 19.04365
  source: OpenStreetMap, August 2021 (pavements patched in as straight lines)

- id: elisabeth-bridge
  name: Elisabeth Bridge
  localName: Erzsébet híd
  aliases:
    - Elizabeth Bridge
    - Erzsébet Bridge
  kind: bridge
  town: Budapest
  position: 47.49088, 19.04915
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: liberty-bridge
  name: Liberty Bridge
  localName: Szabadság híd
  aliases:
    - Freedom Bridge
    - Green Bridge
  kind: bridge
  town: Budapest
  position: 47.48569, 19.05493
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: petofi-bridge
  name: Petőfi Bridge
  localName: Petőfi híd
  kind: bridge
  town: Budapest
  position: 47.47886, 19.06331
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: rakoczi-bridge
  name: Rákóczi Bridge
  localName: Rákóczi híd
  aliases:
    - Lágymányosi Bridge
    - Lágymányosi híd
  kind: bridge
  town: Budapest
  position: 47.46887, 19.06738
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: heroes-square
  name: Heroes' Square
  localName: Hősök tere
  aliases:
    - Millennium Monument
  kind: square
  town: Budapest
  position: 47.51488, 19.07773
  source: OpenStreetMap, July 2026 (relation/6411893)

- id: liberty-square
  name: Liberty Square
  localName: Szabadság tér
  aliases:
    - Freedom Square
  kind: square
  town: Budapest
  position: 47.50367, 19.05052
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: kossuth-square
  name: Kossuth Square
  localName: Kossuth Lajos tér
  aliases:
    - Kossuth tér
    - Parliament Square
  kind: square
  town: Budapest
  position: 47.50712, 19.04733
  source: OpenStreetMap, August 2021 (centre of the open part, east of Parliament)

- id: deak-square
  name: Deák Square
  localName: Deák Ferenc tér
  aliases:
    - Deák tér
    - Deák Ferenc Square
  kind: square
  town: Budapest
  position: 47.49754, 19.05450
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: vorosmarty-square
  name: Vörösmarty Square
  localName: Vörösmarty tér
  kind: square
  town: Budapest
  position: 47.49660, 19.05086
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: clark-adam-square
  name: Clark Ádám Square
  localName: Clark Ádám tér
  aliases:
    - Adam Clark Square
  kind: square
  town: Budapest
  position: 47.49821, 19.04020
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: szechenyi-istvan-square
  name: Széchenyi István Square
  localName: Széchenyi István tér
  aliases:
    - Széchenyi Square
    - Roosevelt tér
  kind: square
  town: Budapest
  position: 47.49964, 19.04732
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: erzsebet-square
  name: Erzsébet Square
  localName: Erzsébet tér
  aliases:
    - Elizabeth Square
  kind: square
  town: Budapest
  position: 47.49828, 19.05287
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: st-stephens-square
  name: St Stephen's Square
  localName: Szent István tér
  kind: square
  town: Budapest
  position: 47.50068, 19.05278
  source: OpenStreetMap, August 2021 (centre of the open part, west of the Basilica)

- id: holy-trinity-square
  name: Holy Trinity Square
  localName: Szentháromság tér
  aliases:
    - Trinity Square
  kind: square
  town: Budapest
  position: 47.50178, 19.03350
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: batthyany-square
  name: Batthyány Square
  localName: Batthyány tér
  kind: square
  town: Budapest
  position: 47.50636, 19.03865
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: szell-kalman-square
  name: Széll Kálmán Square
  localName: Széll Kálmán tér
  aliases:
    - Moszkva tér
  kind: square
  town: Budapest
  position: 47.50704, 19.02561
  source: OpenStreetMap, August 2021 (the bike dock on the square)

- id: kalvin-square
  name: Kálvin Square
  localName: Kálvin tér
  aliases:
    - Calvin Square
  kind: square
  town: Budapest
  position: 47.48927, 19.06139
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: fovam-square
  name: Fővám Square
  localName: Fővám tér
  kind: square
  town: Budapest
  position: 47.48718, 19.05722
  source: OpenStreetMap, August 2021 (the bike dock on the square)

- id: blaha-lujza-square
  name: Blaha Lujza Square
  localName: Blaha Lujza tér
  aliases:
    - Blaha
  kind: square
  town: Budapest
  position: 47.49654, 19.06966
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: vigado-square
  name: Vigadó Square
  localName: Vigadó tér
  kind: square
  town: Budapest
  position: 47.49571, 19.04886
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: parliament
  name: Parliament
  localName: Országház
  aliases:
    - Hungarian Parliament Building
    - Parlament
  kind: landmark
  town: Budapest
  position: 47.50709, 19.04587
  source: OpenStreetMap, July 2026 (relation/3199085)

- id: st-stephens-basilica
  name: St Stephen's Basilica
  localName: Szent István-bazilika
  aliases:
    - Basilica
    - Saint Stephen's Basilica
  kind: landmark
  town: Budapest
  position: 47.50078, 19.05396
  source: OpenStreetMap, July 2026 (relation/20593057)

- id: buda-castle
  name: Buda Castle
  localName: Budavári Palota
  aliases:
    - Royal Palace
    - Budai vár
  kind: landmark
  town: Budapest
  position: 47.49599, 19.03956
  source: OpenStreetMap, July 2026 (relation/6486918)

- id: fishermans-bastion
  name: Fisherman's Bastion
  localName: Halászbástya
  aliases:
    - Fishermen's Bastion
  kind: landmark
  town: Budapest
  position: 47.50231, 19.03481
  source: OpenStreetMap, July 2026 (relation/17948384)

- id: matthias-church
  name: Matthias Church
  localName: Mátyás-templom
  aliases:
    - Budavári Nagyboldogasszony-templom
  kind: landmark
  town: Budapest
  position: 47.50201, 19.03426
  source: OpenStreetMap, July 2026 (way/37135081)

- id: buda-castle-funicular
  name: Buda Castle Funicular
  localName: Budavári Sikló
  aliases:
    - Funicular
    - Castle Hill Funicular
    - Sikló
  kind: landmark
  town: Budapest
  position: 47.49765, 19.03857
  source: OpenStreetMap, August 2021 (upper end)

- id: castle-garden-bazaar
  name: Castle Garden Bazaar
  localName: Várkert Bazár
  aliases:
    - Castle Bazaar
    - Várkert Bazaar
  kind: landmark
  town: Budapest
  position: 47.49491, 19.04257
  source: OpenStreetMap, August 2021 (the central gloriette)

- id: great-synagogue
  name: Great Synagogue
  localName: Dohány utcai zsinagóga
  aliases:
    - Dohány Street Synagogue
  kind: landmark
  town: Budapest
  position: 47.49600, 19.06072
  source: OpenStreetMap, July 2026 (way/223530620)

- id: opera-house
  name: Opera House
  localName: Magyar Állami Operaház
  aliases:
    - Hungarian State Opera
    - Opera
    - Operaház
  kind: landmark
  town: Budapest
  position: 47.50285, 19.05817
  source: OpenStreetMap, July 2026 (way/24000390)

- id: new-york-cafe
  name: New York Café
  localName: New York Kávéház
  aliases:
    - New York Palace
  kind: landmark
  town: Budapest
  position: 47.49865, 19.07051
  source: OpenStreetMap, August 2021

- id: central-market-hall
  name: Central Market Hall
  localName: Központi Vásárcsarnok
  aliases:
    - Great Market Hall
    - Nagyvásárcsarnok
  kind: landmark
  town: Budapest
  position: 47.48660, 19.05887
  source: OpenStreetMap, July 2026 (way/24323859)

- id: shoes-on-the-danube
  name: Shoes on the Danube
  localName: Cipők a Duna-parton
  aliases:
    - Shoes on the Danube Bank
    - Shoes Memorial
  kind: landmark
  town: Budapest
  position: 47.50397, 19.04479
  source: OpenStreetMap, July 2026 (node/260536715)

- id: academy-of-sciences
  name: Academy of Sciences
  localName: Magyar Tudományos Akadémia
  aliases:
    - Hungarian Academy of Sciences
    - MTA
  kind: landmark
  town: Budapest
  position: 47.50126, 19.04644
  source: OpenStreetMap, July 2026 (relation/11772)

- id: gresham-palace
  name: Gresham Palace
  localName: Gresham-palota
  aliases:
    - Four Seasons Hotel
  kind: landmark
  town: Budapest
  position: 47.49980, 19.04804
  source: OpenStreetMap, July 2026 (relation/11847)

- id: szechenyi-baths
  name: Széchenyi Baths
  localName: Széchenyi Gyógyfürdő
  aliases:
    - Széchenyi Thermal Bath
    - Széchenyi fürdő
  kind: landmark
  town: Budapest
  position: 47.51843, 19.08225
  source: OpenStreetMap, July 2026 (relation/19023)

- id: gellert-baths
  name: Gellért Baths
  localName: Szent Gellért Gyógyfürdő
  aliases:
    - Gellért Thermal Bath
    - Gellért fürdő
    - Hotel Gellért
  kind: landmark
  town: Budapest
  position: 47.48381, 19.05100
  source: OpenStreetMap, July 2026 (way/46769969)

- id: rudas-baths
  name: Rudas Baths
  localName: Rudas Gyógyfürdő
  aliases:
    - Rudas Thermal Bath
    - Rudas fürdő
  kind: landmark
  town: Budapest
  position: 47.48907, 19.04791
  source: OpenStreetMap, July 2026 (way/24256098)

- id: lukacs-baths
  name: Lukács Baths
  localName: Szent Lukács Gyógyfürdő
  aliases:
    - Lukács Thermal Bath
    - Lukács fürdő
  kind: landmark
  town: Budapest
  position: 47.51801, 19.03689
  source: OpenStreetMap, July 2026 (relation/165810)

- id: vajdahunyad-castle
  name: Vajdahunyad Castle
  localName: Vajdahunyad vára
  kind: landmark
  town: Budapest
  position: 47.51535, 19.08188
  source: OpenStreetMap, July 2026 (node/275019091)

- id: budapest-zoo
  name: Budapest Zoo
  localName: Fővárosi Állat- és Növénykert
  aliases:
    - Zoo
    - Állatkert
  kind: landmark
  town: Budapest
  position: 47.51888, 19.07789
  source: OpenStreetMap, August 2021

- id: citadella
  name: Citadella
  aliases:
    - Citadel
  kind: landmark
  town: Budapest
  position: 47.48732, 19.04688
  source: OpenStreetMap, August 2021 (the fortress's history board)

- id: liberty-statue
  name: Liberty Statue
  localName: Szabadság-szobor
  aliases:
    - Freedom Statue
    - Liberty Monument
  kind: landmark
  town: Budapest
  position: 47.48674, 19.04803
  source: OpenStreetMap, July 2026 (node/1488974596)

- id: mupa
  name: Müpa
  localName: Müpa Budapest
  aliases:
    - Palace of Arts
    - Művészetek Palotája
  kind: landmark
  town: Budapest
  position: 47.46952, 19.07158
  source: OpenStreetMap, August 2021

- id: millenaris
  name: Millenáris
  aliases:
    - Millenáris Park
  kind: landmark
  town: Budapest
  position: 47.51140, 19.02475
  source: OpenStreetMap, August 2021

- id: national-museum
  name: National Museum
  localName: Magyar Nemzeti Múzeum
  aliases:
    - Hungarian National Museum
  kind: landmark
  town: Budapest
  position: 47.49119, 19.06293
  source: OpenStreetMap, July 2026 (relation/12963)

- id: house-of-terror
  name: House of Terror
  localName: Terror Háza Múzeum
  aliases:
    - Terror Háza
  kind: landmark
  town: Budapest
  position: 47.50690, 19.06511
  source: OpenStreetMap, July 2026 (relation/2203495)

- id: vigado
  name: Vigadó
  localName: Pesti Vigadó
  aliases:
    - Vigadó Concert Hall
  kind: landmark
  town: Budapest
  position: 47.49598, 19.04955
  source: OpenStreetMap, July 2026 (way/24038230)

- id: national-theatre
  name: National Theatre
  localName: Nemzeti Színház
  kind: landmark
  town: Budapest
  position: 47.47085, 19.07082
  source: OpenStreetMap, August 2021

- id: szimpla-kert
  name: Szimpla Kert
  aliases:
    - Szimpla ruin bar
  kind: landmark
  town: Budapest
  position: 47.49693, 19.06331
  source: OpenStreetMap, July 2026 (node/419017259)

- id: gul-babas-tomb
  name: Gül Baba's Tomb
  localName: Gül Baba türbéje
  aliases:
    - Tomb of Gül Baba
  kind: landmark
  town: Budapest
  position: 47.51598, 19.03493
  source: OpenStreetMap, July 2026 (way/37126204)

- id: vienna-gate
  name: Vienna Gate
  localName: Bécsi kapu
  kind: landmark
  town: Budapest
  position: 47.50503, 19.03060
  source: OpenStreetMap, July 2026 (way/306002212)

- id: margaret-island
  name: Margaret Island
  localName: Margitsziget
  aliases:
    - Margit-sziget
    - Margit Island
  kind: park
  town: Budapest
  position: 47.52644, 19.04781
  source: OpenStreetMap, August 2021

- id: city-park
  name: City Park
  localName: Városliget
  aliases:
    - Liget
  kind: park
  town: Budapest
  position: 47.51497, 19.08391
  source: OpenStreetMap, August 2021

- id: gellert-hill
  name: Gellért Hill
  localName: Gellért-hegy
  aliases:
    - Gellérthegy
  kind: hill
  town: Budapest
  position: 47.48692, 19.04456
  source: OpenStreetMap, August 2021

- id: castle-hill
  name: Castle Hill
  localName: Várhegy
  aliases:
    - Buda Castle Hill
  kind: hill
  town: Budapest
  position: 47.50077, 19.03390
  source: "OpenStreetMap, 2023, via pintergreg/quantifying-barriers-of-urban-mobility data/admin10.geojson (label point: centre of the Vár quarter)"

- id: buda
  name: Buda
  aliases:
    - Buda side
  kind: quarter
  town: Budapest
  position: 47.49695, 19.03577
  source: "OpenStreetMap, 2023 (label point: centre of District I)"

- id: pest
  name: Pest
  aliases:
    - Pest side
  kind: quarter
  town: Budapest
  position: 47.50402, 19.06229
  source: "OpenStreetMap, 2023 (label point: centre of Districts V-VII)"

- id: castle-district
  name: Castle District
  localName: Várnegyed
  aliases:
    - Castle Quarter
    - Budai Várnegyed
    - Vár
  kind: quarter
  town: Budapest
  position: 47.50149, 19.03251
  source: OpenStreetMap, August 2021

- id: jewish-quarter
  name: Jewish Quarter
  localName: Zsidónegyed
  aliases:
    - Belső-Erzsébetváros
    - Jewish District
    - Party District
    - Bulinegyed
  kind: quarter
  town: Budapest
  position: 47.49840, 19.06333
  source: "OpenStreetMap, 2021 and 2023 (label point: centre of District VII inside Erzsébet körút)"

- id: inner-city
  name: Inner City
  localName: Belváros
  aliases:
    - Downtown
    - City centre
  kind: quarter
  town: Budapest
  position: 47.49192, 19.05469
  source: OpenStreetMap, August 2021

- id: lipotvaros
  name: Lipótváros
  aliases:
    - Leopold Town
  kind: quarter
  town: Budapest
  position: 47.50454, 19.05038
  source: OpenStreetMap, August 2021

- id: ujlipotvaros
  name: Újlipótváros
  aliases:
    - New Leopold Town
  kind: quarter
  town: Budapest
  position: 47.51804, 19.05432
  source: OpenStreetMap, August 2021

- id: terezvaros
  name: Terézváros
  aliases:
    - Theresa Town
    - District VI
  kind: quarter
  town: Budapest
  position: 47.50852, 19.06512
  source: OpenStreetMap, August 2021

- id: erzsebetvaros
  name: Erzsébetváros
  aliases:
    - Elizabeth Town
    - District VII
  kind: quarter
  town: Budapest
  position: 47.50213, 19.07291
  source: OpenStreetMap, August 2021

- id: jozsefvaros
  name: Józsefváros
  aliases:
    - Joseph Town
    - District VIII
  kind: quarter
  town: Budapest
  position: 47.49115, 19.07512
  source: OpenStreetMap, August 2021

- id: palace-quarter
  name: Palace Quarter
  localName: Palotanegyed
  aliases:
    - Palace District
  kind: quarter
  town: Budapest
  position: 47.49218, 19.06610
  source: OpenStreetMap, August 2021

- id: obuda
  name: Óbuda
  aliases:
    - Old Buda
  kind: quarter
  town: Budapest
  position: 47.53859, 19.03956
  source: OpenStreetMap, August 2021

- id: vizivaros
  name: Víziváros
  aliases:
    - Watertown
  kind: quarter
  town: Budapest
  position: 47.50715, 19.03452
  source: OpenStreetMap, August 2021

- id: taban
  name: Tabán
  kind: quarter
  town: Budapest
  position: 47.49090, 19.04264
  source: OpenStreetMap, August 2021

- id: rozsadomb
  name: Rózsadomb
  aliases:
    - Rose Hill
  kind: quarter
  town: Budapest
  position: 47.51733, 19.02828
  source: OpenStreetMap, August 2021

- id: vac-station
  name: Vác Station
  localName: Vác vasútállomás
  aliases:
    - Vác railway station
  kind: station
  town: Vác
  position: 47.78272, 19.13301
  source: OpenStreetMap, August 2021

- id: vac-march-15-square
  name: March 15 Square
  localName: Március 15. tér
  aliases:
    - Main Square
    - Főtér
  kind: square
  town: Vác
  position: 47.77856, 19.12740
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: vac-cathedral
  name: Vác Cathedral
  localName: Nagyboldogasszony-székesegyház
  aliases:
    - Váci dóm
    - Cathedral of the Assumption
  kind: landmark
  town: Vác
  position: 47.77596, 19.13118
  source: OpenStreetMap, August 2021

- id: vac-triumphal-arch
  name: Triumphal Arch
  localName: Kőkapu
  aliases:
    - Stone Gate
    - Diadalív
  kind: landmark
  town: Vác
  position: 47.78362, 19.12214
  source: OpenStreetMap, August 2021

- id: vac-white-friars-church
  name: White Friars' Church
  localName: Fehérek temploma
  aliases:
    - Dominican Church
    - Church of the Whites
  kind: landmark
  town: Vác
  position: 47.77759, 19.12799
  source: OpenStreetMap, August 2021

- id: vac-ferry
  name: Vác Ferry
  localName: Vác, rév
  aliases:
    - Ferry to Tahitótfalu
    - Váci komp
  kind: landmark
  town: Vác
  position: 47.77695, 19.12503
  source: OpenStreetMap, August 2021

- id: vac-gombas-stream-bridge
  name: Gombás Stream Bridge
  localName: Gombás-patak hídja
  aliases:
    - Kőszentes híd
    - Stone Saints Bridge
  kind: bridge
  town: Vác
  position: 47.76919, 19.13959
  source: OpenStreetMap, August 2021 (bridge ways of this name)

- id: veszprem-station
  name: Veszprém Station
  localName: Veszprém vasútállomás
  aliases:
    - Veszprém railway station
  kind: station
  town: Veszprém
  position: 47.11898, 17.91130
  source: MartinLangbecker/mav-stations index.html at d012f59 (station 005503947)

- id: veszprem-old-town-square
  name: Old Town Square
  localName: Óváros tér
  aliases:
    - Óváros Square
    - Main Square
  kind: square
  town: Veszprém
  position: 47.09439, 17.90651
  source: OpenStreetMap, August 2021 (centre of the ways of this name)

- id: veszprem-fire-tower
  name: Fire Tower
  localName: Tűztorony
  aliases:
    - Fire Lookout Tower
  kind: landmark
  town: Veszprém
  position: 47.09479, 17.90556
  source: OpenStreetMap, August 2021

- id: veszprem-heroes-gate
  name: Heroes' Gate
  localName: Hősök kapuja
  aliases:
    - Castle Gate
    - Várkapu
    - Veszprém Castle
  kind: landmark
  town: Veszprém
  position: 47.09523, 17.90558
  source: OpenStreetMap, August 2021

- id: veszprem-st-michaels-cathedral
  name: St Michael's Cathedral
  localName: Szent Mihály-székesegyház
  aliases:
    - Veszprém Cathedral
  kind: landmark
  town: Veszprém
  position: 47.09712, 17.90302
  source: OpenStreetMap, August 2021

- id: veszprem-zoo
  name: Veszprém Zoo
  localName: Veszprémi Állatkert
  kind: landmark
  town: Veszprém
  position: 47.09271, 17.89371
  source: OpenStreetMap, August 2021

- id: veszprem-st-stephens-viaduct
  name: St Stephen's Viaduct
  localName: Szent István völgyhíd
  aliases:
    - Viaduct
    - Viadukt
    - Veszprém Viaduct
  kind: bridge
  town: Veszprém
  position: 47.09747, 17.89605
  source: OpenStreetMap, August 2021 (all ways of this name, approaches included)

- id: uzhhorod-station
  name: Uzhhorod Station
  localName: Залізничний вокзал Ужгород
  aliases:
    - Uzhhorod railway station
    - Vokzal
  kind: station
  town: Uzhhorod
  position: 48.60937, 22.30113
  source: yosmos384-ship-it/vilnyi-uzhhorod seo-bot/pois.json at 1ad7c2e (rail)

- id: uzhhorod-theatre-square
  name: Theatre Square
  localName: Театральна площа
  aliases:
    - Teatralna Square
    - Main Square
  kind: square
  town: Uzhhorod
  position: 48.62229, 22.29881
  source: OpenStreetMap, October 2026, via yosmos384-ship-it/vilnyi-uzhhorod js/data-city.js (centre of the ways of this name)

- id: uzhhorod-narodna-square
  name: Narodna Square
  localName: Площа Народна
  aliases:
    - People's Square
  kind: square
  town: Uzhhorod
  position: 48.62523, 22.28822
  source: yosmos384-ship-it/vilnyi-uzhhorod seo-bot/pois.json at 1ad7c2e (narodna)

- id: uzhhorod-castle
  name: Uzhhorod Castle
  localName: Ужгородський замок
  aliases:
    - Ungvári vár
  kind: landmark
  town: Uzhhorod
  position: 48.62166, 22.30667
  source: yosmos384-ship-it/vilnyi-uzhhorod seo-bot/pois.json at 1ad7c2e (castle)

- id: uzhhorod-holy-cross-cathedral
  name: Holy Cross Cathedral
  localName: Хрестовоздвиженський кафедральний собор
  aliases:
    - Greek Catholic Cathedral
  kind: landmark
  town: Uzhhorod
  position: 48.62291, 22.30231
  source: yosmos384-ship-it/vilnyi-uzhhorod seo-bot/pois.json at 1ad7c2e (cathedral)

- id: uzhhorod-korzo-street
  name: Korzo Street
  localName: Вулиця Корзо
  aliases:
    - Korzo
  kind: landmark
  town: Uzhhorod
  position: 48.62342, 22.29845
  source: yosmos384-ship-it/vilnyi-uzhhorod seo-bot/pois.json at 1ad7c2e (korzo)

- id: uzhhorod-pedestrian-bridge
  name: Pedestrian Bridge
  localName: Пішохідний міст
  aliases:
    - Footbridge
  kind: bridge
  town: Uzhhorod
  position: 48.62164, 22.29801
  source: OpenStreetMap, October 2026, via yosmos384-ship-it/vilnyi-uzhhorod js/data-city.js (bridge ways of this name)

- id: uzhhorod-masaryk-bridge
  name: Masaryk Bridge
  localName: Міст Томаша Масарика
  aliases:
    - Tomáš Masaryk Bridge
  kind: bridge
  town: Uzhhorod
  position: 48.62284, 22.28638
  source: OpenStreetMap, October 2026, via yosmos384-ship-it/vilnyi-uzhhorod js/data-city.js (bridge ways of this name)
