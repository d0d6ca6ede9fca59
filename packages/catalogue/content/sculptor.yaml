# "About the Sculptor", in order. Each body is Markdown.
#
# Mistakes that circulate, and must stay out:
# - He was not born in 1969, nor in Hungary.
# - Budapest's Little Princess, Columbo and Fat Policeman are by other sculptors.
# - Most Uzhhorod miniatures from 2022 on are by Roman Murnyk and others.

- id: life
  heading: Life
  body: |
    **Mihály (Mykhailo) Kolodko** was born in 1978 in Uzhhorod, Transcarpathia. He is Hungarian on his
    mother's side, and learned the language as a child from cartoons on television.

    He studied at the town's Erdélyi art school, and graduated in Lviv in 2002. His subject, of all
    things, was monumental sculpture. He began with full-size public statues, among them
    Uzhhorod's lamplighter and Sári Fedák in Berehove. Then he started to think small.

    - **December 2010:** his first miniature, *St Nicholas's Helper*, appears in Uzhhorod.
    - **2016:** the *Chief Worm* is his first in Budapest. He moves to Hungary with his family in this
      year or the next; the sources differ.
    - **End of 2021:** there are over 120 miniatures in 10 countries. By 2022 Uzhhorod alone has
      over 50.
    - **2024:** in Vác he shows something larger, sharks made of concrete and river litter.
    - **By 2026:** his work has also reached Poland, Germany, Czechia, Croatia, Italy, Sweden,
      Slovenia and South Korea.
  sources:
    - https://rferl.org/amp/budapest-ukrainian-guerrilla-artist-russia-war/32502127.html
    - github.com/psorapeter/Kolodko, eletrajz.txt
    - https://foter.ro/nagyitas/gerillaszobrok-amikor-nem-a-meret-szamit
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - http://valasz.hu/kultura/az-apro-is-monumentalis-o-alkotta-budapest-titokzatos-szobrait-128971
    - http://tt.org.ua/en/uzhgorod-district/mini-sculptures.html
    - https://www.evropaelire.org/a/budapest-ukrainian-guerrilla-artist-russia-war/32503309.html
    - https://goloskarpat.info/boundless/622f821f2be81/
    - https://funzine.hu/2022/11/13/goodapest/oszi-seta-a-budai-rakpart-miniszobrainak-nyomaban/
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - https://nepszava.hu/3236869_kolodko-mihaly-kiallitas-vac-capa
    - https://www.ukrinform.ua/rubric-culture/3429225-uzgorodskij-mitec-zrobiv-skulpturu-pro-ruskij-voennij-korabl.html
    - https://www.elperiodico.com/es/barcelona/20260204/chuck-norris-rana-gustavo-caballe-mercury-barcelona-budapest-126446170

- id: style
  heading: Style
  body: |
    Most of the figures are bronze and about 15 to 30 cm in size, sometimes with limestone or paint.
    Each is modelled in plasticine, moulded, cast and then finished by hand.

    His subjects are childhood cartoons, inventors, local history and political satire. Every piece is
    designed for one spot, and **the spot completes the joke**, so when you find one, look around as
    well.

    He announces a new piece with a photo on social media and leaves the fans to track it down. Once
    found, the figures are looked after: locals dress them in scarves and leave them sweets.

    Some are commissions with proper permits, such as those in Veszprém, at the Dreher brewery and at
    the airport.
  sources:
    - https://www.elperiodico.com/es/barcelona/20260204/chuck-norris-rana-gustavo-caballe-mercury-barcelona-budapest-126446170
    - github.com/daddycoolix/triparty, snapshot/triparty-Budapest.json
    - https://funzine.hu/sl/2025/01/23/utazas/5-briljantnih-kolodkovih-skulptur-iz-preteklega-leta-ki-jih-je-vredno-obiskati-v-budimpesti-in-okolici/
    - https://rferl.org/amp/budapest-ukrainian-guerrilla-artist-russia-war/32502127.html
    - https://www.5percangol.hu/news_of_the_world/kolodko-mini-sculptures/
    - https://funzine.hu/2026/01/05/goodapest/ujabb-kolodko-szobor-bukkant-fel-a-fovaros-legmagasabb-pontjanal/
    - https://dailynewshungary.com/photos-lets-discover-the-wonderful-world-of-kolodko-mini-statues-in-budapest-by-bike/kolodko-mini-statues-budapest-10
    - https://hirmagazin.eu/rejto-jeno-klasszikusanak-es-noe-barkajanak-miniszobra-bukkant-fel-budapest-utcain/?amp=1
    - https://funzine.hu/2023/01/22/utazas/bronz-miniszobrok-kalauzolnak-bennunket-a-kiralynek-varosaban-veszpremben/
    - github.com/gkp332/szobrok-, szobor.md
    - https://funzine.hu/sl/2025/02/26/kult/9-mini-kipov-ki-cakajo-na-odkritje-v-budimpesti-navdihnjena-z-zgodovinsko-osebnostjo/
    - https://www.mitti.se/nyheter/mininobel-pa-nobel-ser-mot-nobel-under-nobel/reptlq!19SzRg4PZTrSx9duLj@@iQ/

- id: philosophy
  heading: Guerrilla philosophy
  body: |
    It is called guerrilla sculpture because many of the pieces go up unasked. They grew out of models
    for big statues that nobody had ordered, and working small freed him from waiting for commissions,
    money and permits.

    In his view a small work takes as much thought as a monument and can hit just as hard. Yet it does
    not impose, since anyone is free to ignore it. Inspired by Banksy, he prefers the street to the
    gallery, because there art is open to all. The idea of perching figures on railings came from
    Budapest's *Little Princess*, which is not his work.

    He sees the cartoon figures as monuments to a shared childhood, and in Uzhhorod he used miniatures
    to recall people whom official memory had skipped. When the *Ushanka* was destroyed he took it
    calmly: art, he holds, is meant to stir feeling.
  sources:
    - http://valasz.hu/kultura/az-apro-is-monumentalis-o-alkotta-budapest-titokzatos-szobrait-128971
    - https://rferl.org/amp/budapest-ukrainian-guerrilla-artist-russia-war/32502127.html
    - https://www.5percangol.hu/news_of_the_world/kolodko-mini-sculptures/
    - https://magyarnemzet.hu/kultura/2024/10/kolodko-mihaly-szobrai-seo
    - https://www.mitti.se/nyheter/mininobel-pa-nobel-ser-mot-nobel-under-nobel/reptlq!19SzRg4PZTrSx9duLj@@iQ/
    - https://chas-z.com.ua/news/15629
    - https://www.newsgram.com/art/2023/07/14/small-wonder-the-ukrainian-sculptor-having-an-outsized-impact-on-budapest
    - https://index.hu/kultur/2020/01/03/kolodko-mihaly-szobor-usanka-mi-hazank-mozgalom-kisbalta/
    - https://www.evropaelire.org/a/budapest-ukrainian-guerrilla-artist-russia-war/32503309.html
