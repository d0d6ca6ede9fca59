# The places that the guide map marks with a picture. Where there is no room for all, the first wins.
# A major sight shows from further out. docs/guide-map.md lists the symbols.

- place: parliament
  symbol: dome
  major: yes

- place: buda-castle
  symbol: dome
  major: yes

- place: st-stephens-basilica
  symbol: dome
  major: yes

- place: heroes-square
  symbol: monument
  major: yes

- place: citadella
  symbol: castle
  major: yes

- place: fishermans-bastion
  symbol: castle
  major: yes

- place: szechenyi-baths
  symbol: baths
  major: yes

- place: central-market-hall
  symbol: hall
  major: yes

- place: great-synagogue
  symbol: dome
  major: yes

- place: opera-house
  symbol: hall
  major: yes

- place: matthias-church
  symbol: church

- place: gellert-baths
  symbol: baths

- place: vajdahunyad-castle
  symbol: castle

- place: national-museum
  symbol: hall

- place: liberty-statue
  symbol: monument

- place: rudas-baths
  symbol: baths

- place: lukacs-baths
  symbol: baths

- place: academy-of-sciences
  symbol: hall

- place: house-of-terror
  symbol: hall

- place: vigado
  symbol: hall

- place: national-theatre
  symbol: hall

- place: mupa
  symbol: hall

- place: vienna-gate
  symbol: castle

- place: gul-babas-tomb
  symbol: dome

- place: vac-cathedral
  symbol: dome
  major: yes

- place: vac-triumphal-arch
  symbol: monument
  major: yes

- place: vac-white-friars-church
  symbol: church

- place: veszprem-st-michaels-cathedral
  symbol: church
  major: yes

- place: veszprem-fire-tower
  symbol: monument
  major: yes

- place: veszprem-heroes-gate
  symbol: castle

- place: uzhhorod-castle
  symbol: castle
  major: yes

- place: uzhhorod-holy-cross-cathedral
  symbol: church
  major: yes
