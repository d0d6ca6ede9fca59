# Districts, in the order that the app lists them. One without statues is not shown.
# Budapest's II, XIII, XV and XVI have no name of their own, and one quarter's would mislead.
# "knownAs" is model-labelled: quarters and sights, wholly or partly inside, that visitors know.
# "centre" can be rough: it only catches pins that land far away.
# Budapest's centres are worked out from boundaries © OpenStreetMap contributors (ODbL).

- id: budapest-1
  region: capital
  town: Budapest
  number: I
  name: Várkerület
  bank: Buda
  knownAs: [Castle District, Víziváros, Tabán]
  centre: 47.50, 19.04

- id: budapest-2
  region: capital
  town: Budapest
  number: II
  bank: Buda
  knownAs: [Rózsadomb, Víziváros]
  centre: 47.54, 18.98

- id: budapest-3
  region: capital
  town: Budapest
  number: III
  name: Óbuda-Békásmegyer
  bank: Buda
  knownAs: [Óbuda]
  centre: 47.57, 19.03

- id: budapest-4
  region: capital
  town: Budapest
  number: IV
  name: Újpest
  bank: Pest
  centre: 47.58, 19.10

- id: budapest-5
  region: capital
  town: Budapest
  number: V
  name: Belváros-Lipótváros
  bank: Pest
  knownAs: [Inner City, Parliament]
  centre: 47.50, 19.05

- id: budapest-6
  region: capital
  town: Budapest
  number: VI
  name: Terézváros
  bank: Pest
  knownAs: [Opera, Andrássy Avenue]
  centre: 47.51, 19.07

- id: budapest-7
  region: capital
  town: Budapest
  number: VII
  name: Erzsébetváros
  bank: Pest
  knownAs: [Jewish Quarter]
  centre: 47.50, 19.07

- id: budapest-8
  region: capital
  town: Budapest
  number: VIII
  name: Józsefváros
  bank: Pest
  knownAs: [Palace Quarter]
  centre: 47.49, 19.08

- id: budapest-9
  region: capital
  town: Budapest
  number: IX
  name: Ferencváros
  bank: Pest
  knownAs: [Great Market Hall]
  centre: 47.46, 19.09

- id: budapest-10
  region: capital
  town: Budapest
  number: X
  name: Kőbánya
  bank: Pest
  centre: 47.48, 19.16

- id: budapest-11
  region: capital
  town: Budapest
  number: XI
  name: Újbuda
  bank: Buda
  knownAs: [Gellért Hill]
  centre: 47.46, 19.02

- id: budapest-12
  region: capital
  town: Budapest
  number: XII
  name: Hegyvidék
  bank: Buda
  centre: 47.50, 18.98

- id: budapest-13
  region: capital
  town: Budapest
  number: XIII
  bank: Pest
  knownAs: [Újlipótváros]
  centre: 47.54, 19.07

- id: budapest-14
  region: capital
  town: Budapest
  number: XIV
  name: Zugló
  bank: Pest
  knownAs: [City Park, Heroes' Square]
  centre: 47.52, 19.11

- id: budapest-15
  region: capital
  town: Budapest
  number: XV
  bank: Pest
  centre: 47.56, 19.14

- id: budapest-16
  region: capital
  town: Budapest
  number: XVI
  bank: Pest
  centre: 47.52, 19.20

- id: budapest-17
  region: capital
  town: Budapest
  number: XVII
  name: Rákosmente
  bank: Pest
  centre: 47.48, 19.27

- id: budapest-18
  region: capital
  town: Budapest
  number: XVIII
  name: Pestszentlőrinc-Pestszentimre
  bank: Pest
  knownAs: [Airport]
  centre: 47.43, 19.21

- id: budapest-19
  region: capital
  town: Budapest
  number: XIX
  name: Kispest
  bank: Pest
  centre: 47.45, 19.14

- id: budapest-20
  region: capital
  town: Budapest
  number: XX
  name: Pesterzsébet
  bank: Pest
  centre: 47.43, 19.12

- id: budapest-21
  region: capital
  town: Budapest
  number: XXI
  name: Csepel
  centre: 47.42, 19.06

- id: budapest-22
  region: capital
  town: Budapest
  number: XXII
  name: Budafok-Tétény
  bank: Buda
  centre: 47.41, 19.00

- id: budapest-23
  region: capital
  town: Budapest
  number: XXIII
  name: Soroksár
  bank: Pest
  centre: 47.39, 19.15

- id: szigliget
  region: countryside
  town: Szigliget
  centre: 46.80, 17.44

- id: tihany
  region: countryside
  town: Tihany
  centre: 46.91, 17.89

- id: vac
  region: countryside
  town: Vác
  centre: 47.78, 19.13

- id: veszprem
  region: countryside
  town: Veszprém
  centre: 47.10, 17.91

- id: uzhhorod
  region: abroad
  town: Uzhhorod
  country: Ukraine
  centre: 48.61, 22.30

- id: barcelona
  region: abroad
  town: Barcelona
  country: Spain
  centre: 41.37, 2.15

- id: munich
  region: abroad
  town: Munich
  country: Germany
  centre: 48.14, 11.57

- id: pula
  region: abroad
  town: Pula
  country: Croatia
  centre: 44.87, 13.85

- id: seoul
  region: abroad
  town: Seoul
  country: South Korea
  centre: 37.56, 126.99

- id: stockholm
  region: abroad
  town: Stockholm
  country: Sweden
  centre: 59.33, 18.10
