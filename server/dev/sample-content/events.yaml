# Invented, model-written events for development. None of them takes place.
# "today+1" is tomorrow, and "friday+1" is the Saturday of the current week.

- id: lantern-walk
  start: today-1 17:00
  end: today-1 19:00
  facts:
    category: walk
    district: neukoelln
    lat: 52.4935
    lng: 13.4277
    address: Maybachufer 20, 12047 Berlin
    tags: [free, outdoor, family]
    images: [canal-bank.svg]
  en:
    title: lantern walk by the canal
    teaser: An hour along the water with paper lanterns and a brass trio.
    body: |-
      Bring a lantern or fold one at the start.

      The walk ends with hot apple juice at the bridge.
  de:
    title: Laternenspaziergang am Kanal
    teaser: Eine Stunde am Wasser, mit Papierlaternen und Bläsertrio.
    body: |-
      Bring eine Laterne mit oder falte am Start eine.

      Zum Schluss gibt es heißen Apfelsaft an der Brücke.

- id: print-fair
  start: today+0 10:00
  end: today+0 20:00
  facts:
    category: market
    district: friedrichshain-kreuzberg
    lat: 52.5036
    lng: 13.4246
    address: Mariannenplatz 2, 10997 Berlin
    tags: [free, indoor]
    images: [craft-market.svg]
  en:
    title: Print and zine fair
    teaser: Seventy small presses sell risographs, comics and maps.
    body: |-
      Tables fill two floors of the old hospital wing, and most prints cost less than 20 euros.

      Print your own postcard on the hand press by the stairs.
  de:
    title: Druck- und Zinemesse
    teaser: Siebzig Kleinverlage zeigen Risografien, Comics und Karten.
    body: |-
      Die Tische füllen zwei Etagen des alten Krankenhauses, die meisten Drucke kosten unter 20 Euro.

      An der Handpresse bei der Treppe druckst du deine eigene Postkarte.

- id: fossil-lab
  start: today+0 11:00
  end: today+0 17:00
  facts:
    category: museum
    district: mitte
    lat: 52.5301
    lng: 13.3794
    address: Invalidenstraße 43, 10115 Berlin
    tags: [indoor, family]
    images: [dinosaur-museum.svg]
  en:
    title: Fossil lab for children
    teaser: Brush, sort and name real fossils with the museum's preparators.
    priceNote: €5 per child
    body: |-
      Each round takes forty minutes and suits children from six.

      Everyone takes home a plaster cast of an ammonite.
  de:
    title: Fossilienlabor für Kinder
    teaser: Echte Fossilien freilegen, sortieren und bestimmen.
    priceNote: 5 € pro Kind
    body: |-
      Eine Runde dauert vierzig Minuten und passt für Kinder ab sechs.

      Alle nehmen den Gipsabguss eines Ammoniten mit.

- id: cellar-jazz
  start: today+0 20:30
  end: today+0 23:30
  facts:
    category: music
    district: charlottenburg-wilmersdorf
    lat: 52.5058
    lng: 13.3222
    address: Savignyplatz 5, 10623 Berlin
    tags: [indoor]
    images: [jazz-club.svg]
  en:
    title: Cellar jazz with the Nordhafen Quartet
    teaser: Two sets of new pieces for saxophone, piano, bass and drums.
    priceNote: €16, concessions €10
    body: |-
      The quartet tries out material for its next record in a room of sixty seats.

      After the second set the stage is open to guests.
  de:
    title: Kellerjazz mit dem Nordhafen Quartett
    teaser: Zwei Sets mit neuen Stücken für Saxofon, Klavier, Bass und Schlagzeug.
    priceNote: 16 €, ermäßigt 10 €
    body: |-
      Das Quartett probiert vor sechzig Plätzen Material für die nächste Platte aus.

      Nach dem zweiten Set ist die Bühne offen für Gäste.

- id: silent-film
  start: today+0 19:30
  facts:
    category: cinema
    district: mitte
    lat: 52.5259
    lng: 13.4113
    address: Rosa-Luxemburg-Straße 30, 10178 Berlin
    tags: [indoor]
    images: [cinema.svg]
  en:
    title: Silent Berlin with live organ
    teaser: City films of the 1920s, accompanied on a cinema organ.
    priceNote: €12
    body: |-
      Trams, markets and dance halls flicker past in newly restored prints.

      The intertitles are in German and English.
  de:
    title: Stummes Berlin mit Kinoorgel
    teaser: Stadtfilme der Zwanziger, live an der Orgel begleitet.
    priceNote: 12 €
    body: |-
      Straßenbahnen, Märkte und Tanzsäle ziehen in frisch restaurierten Kopien vorbei.

      Die Zwischentitel sind deutsch und englisch.

- id: slow-house
  start: today+0 23:00
  end: today+1 06:00
  facts:
    category: club
    district: friedrichshain-kreuzberg
    lat: 52.5074
    lng: 13.4545
    address: Revaler Straße 99, 10245 Berlin
    tags: [indoor]
    images: [turntables.svg]
  en:
    title: Slow house all night
    teaser: Three residents, vinyl only, and nothing above 118 beats a minute.
    priceNote: €14 at the door
    body: |-
      The small floor opens first and the hall follows at one.

      Entry is from 18. Cameras get a sticker at the door.
  de:
    title: Slow House bis zum Morgen
    teaser: Drei Residents, nur Vinyl, nichts über 118 Schläge pro Minute.
    priceNote: 14 € an der Tür
    body: |-
      Zuerst öffnet der kleine Floor, um eins die Halle.

      Einlass ab 18. Kameras werden an der Tür abgeklebt.

- id: runway-run
  start: today+1 07:30
  end: today+1 08:30
  facts:
    category: sport
    district: tempelhof-schoeneberg
    lat: 52.4731
    lng: 13.3893
    address: Tempelhofer Damm 104, 12101 Berlin
    tags: [free, outdoor]
    images: [marathon.svg]
  en:
    title: Morning run on the runway
    teaser: Six flat kilometres in three pace groups.
    body: |-
      Meet at the western gate. Nobody is left behind.

      A cargo bike carries jackets and bags.
  de:
    title: Morgenlauf auf der Landebahn
    teaser: Sechs flache Kilometer in drei Tempogruppen.
    body: |-
      Treffpunkt ist der Westeingang. Niemand läuft allein hinterher.

      Jacken und Taschen fahren im Lastenrad mit.

- id: english-improv
  start: today+1 20:00
  end: today+1 22:00
  facts:
    category: theatre
    district: pankow
    lat: 52.5391
    lng: 13.4126
    address: Schönhauser Allee 36, 10435 Berlin
    tags: [indoor]
    images: [cabaret.svg]
  en:
    title: 'Improv night: lost at the Bürgeramt'
    teaser: Five actors turn your paperwork stories into a musical.
    priceNote: €13
    body: |-
      Write your worst appointment on a card and watch it get a chorus.

      The show is in English, with some unavoidable German nouns.

- id: pub-quiz
  start: today+2 19:30
  end: today+2 22:00
  facts:
    category: other
    district: neukoelln
    lat: 52.4866
    lng: 13.4331
    address: Weserstraße 40, 12045 Berlin
    tags: [indoor]
    images: [corner-pub.svg]
  en:
    title: The big Berlin pub quiz
    teaser: Six rounds on stations, slang and scandals.
    priceNote: €3 per person
    body: |-
      Teams have up to five players, and singles are matched at the bar.

      Questions are read in both languages.
  de:
    title: Das große Berliner Kneipenquiz
    teaser: Sechs Runden über Bahnhöfe, Mundart und Skandale.
    priceNote: 3 € pro Person
    body: |-
      Ein Team hat bis zu fünf Leute, Einzelne finden am Tresen Anschluss.

      Die Fragen werden in beiden Sprachen gestellt.

- id: lunch-concert
  start: today+3 13:00
  end: today+3 13:50
  facts:
    category: music
    district: mitte
    lat: 52.51
    lng: 13.3699
    address: Herbert-von-Karajan-Straße 1, 10785 Berlin
    tags: [free, indoor]
    images: [concert-hall.svg]
  en:
    title: Lunchtime cello sonatas
    teaser: Fifty minutes of Brahms and Boulanger in the foyer.
    body: |-
      Students of the city's conservatoires play while the audience sits on the stairs.

      Come twenty minutes early for a chair.
  de:
    title: Cellosonaten zur Mittagszeit
    teaser: Fünfzig Minuten Brahms und Boulanger im Foyer.
    body: |-
      Studierende der Berliner Hochschulen spielen, das Publikum sitzt auf den Treppen.

      Wer einen Stuhl möchte, kommt zwanzig Minuten früher.

- id: secret-reading
  start: today+2 19:00
  end: today+2 21:00
  facts:
    category: other
    district: neukoelln
    address: Neukölln, address sent after booking
    tags: [indoor]
    images: [book-stall.svg]
  en:
    title: Living-room reading
    teaser: Three authors read in a private flat for thirty guests.
    priceNote: Pay what you like
    body: |-
      The hosts send the address on the day.

      Bring slippers and something for the table.
  de:
    title: Wohnzimmerlesung
    teaser: Drei Autorinnen lesen in einer Privatwohnung für dreißig Gäste.
    priceNote: Zahl, was du magst
    body: |-
      Die Adresse kommt am Tag der Lesung.

      Bring Hausschuhe und etwas fürs Büfett mit.

- id: night-market
  start: friday+0 17:00
  end: friday+0 23:00
  facts:
    category: market
    district: mitte
    lat: 52.5268
    lng: 13.3402
    address: Arminiusstraße 2, 10551 Berlin
    tags: [free, indoor, family]
    images: [market-hall.svg]
  en:
    title: Dumpling night market
    teaser: Twenty kitchens fold pierogi, momos, manti and Maultaschen.
    priceNote: Free entry, dishes from €4
    body: |-
      Small portions let you try your way around the hall.

      Bring your own plate to skip the deposit.
  de:
    title: Nachtmarkt der Teigtaschen
    teaser: Zwanzig Küchen falten Pierogi, Momos, Manti und Maultaschen.
    priceNote: Eintritt frei, Gerichte ab 4 €
    body: |-
      Dank kleiner Portionen probierst du dich einmal durch die Halle.

      Mit eigenem Teller sparst du das Pfand.

- id: last-tenant
  start: friday+0 19:30
  end: friday+0 21:30
  facts:
    category: theatre
    district: friedrichshain-kreuzberg
    lat: 52.499
    lng: 13.3862
    address: Hallesches Ufer 32, 10963 Berlin
    tags: [indoor]
    images: [theatre.svg]
  en:
    title: The Last Tenant
    teaser: A comedy about a woman who will not leave her building.
    priceNote: €18–32
    body: |-
      Frau Lehmann outwits three owners in ninety minutes.

      Performed in German with English surtitles.
  de:
    title: Die letzte Mieterin
    teaser: Eine Komödie über eine Frau, die ihr Haus nicht verlässt.
    priceNote: 18–32 €
    body: |-
      Frau Lehmann überlistet in neunzig Minuten drei Eigentümer.

      Auf Deutsch mit englischen Übertiteln.

- id: riverside-disco
  start: friday+1 22:00
  end: friday+2 07:00
  facts:
    category: club
    district: treptow-koepenick
    lat: 52.4968
    lng: 13.4545
    address: Eichenstraße 4, 12435 Berlin
    tags: [indoor]
    images: [riverside-club.svg]
  en:
    title: Boathouse disco
    teaser: Italo and boogie beside the Spree until sunrise.
    priceNote: €15
    body: |-
      A live percussionist joins the DJs at two.

      Entry is from 18, and the cloakroom is included.
  de:
    title: Disco im Bootshaus
    teaser: Italo und Boogie an der Spree bis Sonnenaufgang.
    priceNote: 15 €
    body: |-
      Um zwei steigt ein Percussionist bei den DJs ein.

      Einlass ab 18, die Garderobe ist inklusive.

- id: light-courtyards
  start: friday+0 17:00
  end: friday+2 23:00
  facts:
    category: festival
    district: mitte
    lat: 52.5243
    lng: 13.402
    address: Rosenthaler Straße 40, 10178 Berlin
    openingHours: 17:00-23:00
    tags: [free, outdoor, family]
    images: [light-festival.svg]
  en:
    title: Courtyards of light
    teaser: Twelve artists light up the back yards of the old Spandauer Vorstadt.
    body: |-
      The loop is two kilometres long and step-free.

      Pick up a map in the first courtyard. It is quietest after nine.
  de:
    title: Höfe im Licht
    teaser: Zwölf Künstlerinnen und Künstler beleuchten die Höfe der Spandauer Vorstadt.
    body: |-
      Der Rundweg ist zwei Kilometer lang und stufenlos.

      Einen Plan gibt es im ersten Hof. Nach neun wird es ruhiger.

- id: wall-walk
  start: friday+1 11:00
  end: friday+1 13:00
  facts:
    category: walk
    district: mitte
    lat: 52.5351
    lng: 13.3902
    address: Bernauer Straße 111, 13355 Berlin
    tags: [outdoor]
    images: [berlin-wall.svg]
  en:
    title: Along the Wall with a witness
    teaser: A former resident shows where her street was cut in two.
    priceNote: €9
    body: |-
      She brings family photographs and stops where each was taken.

      The route covers 1.5 kilometres at an easy pace.
  de:
    title: Mit einer Zeitzeugin an der Mauer
    teaser: Eine frühere Anwohnerin zeigt, wo ihre Straße zerschnitten wurde.
    priceNote: 9 €
    body: |-
      Sie bringt Familienfotos mit und hält dort, wo sie entstanden sind.

      Der Weg ist 1,5 Kilometer lang, das Tempo gemütlich.

- id: puppet-bear
  start: friday+1 15:00
  end: friday+1 16:00
  facts:
    category: theatre
    district: steglitz-zehlendorf
    lat: 52.4566
    lng: 13.321
    address: Schloßstraße 48, 12165 Berlin
    tags: [indoor, family]
    images: [theatre.svg]
  en:
    title: The Bear Takes the S-Bahn
    teaser: A puppet show without words for children from three.
    priceNote: €7
    body: |-
      The city's bear climbs off his flag and gets lost on the Ring.

      Afterwards children can try the puppets.
  de:
    title: Der Bär fährt S-Bahn
    teaser: Puppentheater ohne Worte für Kinder ab drei.
    priceNote: 7 €
    body: |-
      Der Berliner Bär steigt von seiner Fahne und verfährt sich auf dem Ring.

      Danach dürfen die Kinder die Puppen ausprobieren.

- id: roller-derby
  start: friday+1 18:00
  end: friday+1 21:00
  facts:
    category: sport
    district: pankow
    lat: 52.5448
    lng: 13.4045
    address: Falkplatz 1, 10437 Berlin
    tags: [indoor, family]
    images: [climbing-wall.svg]
  en:
    title: Roller derby double bill
    teaser: Two Berlin teams take on Leipzig and Hamburg.
    priceNote: €12, under 12s free
    body: |-
      The rules are explained before the first whistle.

      Trackside seats are for adults only.
  de:
    title: Roller Derby im Doppelpack
    teaser: Zwei Berliner Teams treten gegen Leipzig und Hamburg an.
    priceNote: 12 €, unter 12 frei
    body: |-
      Vor dem Anpfiff werden die Regeln erklärt.

      Die Plätze direkt an der Bahn sind nur für Erwachsene.

- id: record-fair
  start: friday+2 10:00
  end: friday+2 18:00
  facts:
    category: market
    district: lichtenberg
    lat: 52.4818
    lng: 13.526
    address: Treskowallee 112, 10318 Berlin
    tags: [indoor]
    images: [vinyl-crates.svg]
  en:
    title: Karlshorst record fair
    teaser: Forty dealers bring crates of Amiga pressings, jazz and techno.
    priceNote: €3
    body: |-
      Listening decks stand by the entrance.

      You can have up to ten of your own records valued.
  de:
    title: Plattenbörse Karlshorst
    teaser: Vierzig Stände mit Amiga-Pressungen, Jazz und Techno.
    priceNote: 3 €
    body: |-
      Am Eingang stehen Plattenspieler zum Probehören.

      Bis zu zehn eigene Platten kannst du schätzen lassen.

- id: steam-day
  start: friday+2 10:00
  end: friday+2 18:00
  facts:
    category: museum
    district: friedrichshain-kreuzberg
    lat: 52.4987
    lng: 13.3779
    address: Trebbiner Straße 9, 10963 Berlin
    tags: [indoor, family]
    images: [technology-museum.svg]
  en:
    title: Engines under steam
    teaser: The historic workshop runs its belt-driven machines for a day.
    priceNote: Included in admission
    body: |-
      Demonstrations start on the hour and last twenty minutes.

      Ear defenders for children can be borrowed.
  de:
    title: Maschinen unter Dampf
    teaser: Die historische Werkstatt wirft für einen Tag ihre Riemen an.
    priceNote: Im Eintritt enthalten
    body: |-
      Die Vorführungen beginnen zur vollen Stunde und dauern zwanzig Minuten.

      Gehörschutz für Kinder kannst du leihen.

- id: sunday-shorts
  start: friday+2 20:00
  end: friday+2 22:30
  facts:
    category: cinema
    district: neukoelln
    lat: 52.4786
    lng: 13.4285
    address: Rollbergstraße 70, 12053 Berlin
    tags: [indoor]
    images: [film-festival.svg]
  en:
    title: Short films from the Kiez
    teaser: Nine films shot within a mile of the cinema.
    priceNote: €9
    body: |-
      The directors answer questions, then the audience picks a winner.

      All films have English subtitles.
  de:
    title: Kurzfilme aus dem Kiez
    teaser: Neun Filme, alle in Laufweite des Kinos gedreht.
    priceNote: 9 €
    body: |-
      Die Teams beantworten Fragen, dann wählt das Publikum.

      Alle Filme haben englische Untertitel.

- id: forest-walk
  start: friday+2 13:00
  end: friday+2 16:00
  facts:
    category: walk
    district: treptow-koepenick
    lat: 52.4172
    lng: 13.6255
    address: Straße zum Müggelturm 1, 12559 Berlin
    tags: [free, outdoor, family]
    images: [forest.svg]
  en:
    title: Tracking in the Müggelberge
    teaser: A forester shows who has crossed the path overnight.
    body: |-
      Look for signs of boar, deer and woodpeckers on five hilly kilometres.

      Wear sturdy shoes and leave the dog at home.
  de:
    title: Spurensuche in den Müggelbergen
    teaser: Eine Försterin zeigt, wer nachts den Weg gekreuzt hat.
    body: |-
      Auf fünf hügeligen Kilometern geht es um Wildschwein, Reh und Specht.

      Zieh feste Schuhe an und lass den Hund zu Hause.

- id: brass-night
  start: friday+7 20:00
  end: friday+7 23:00
  facts:
    category: music
    district: friedrichshain-kreuzberg
    lat: 52.4997
    lng: 13.4448
    address: Cuvrystraße 7, 10997 Berlin
    tags: [indoor]
    images: [concert-stage.svg]
  en:
    title: Brass band meets techno
    teaser: Eleven players perform club classics without a single cable.
    priceNote: €24
    body: |-
      The band starts in the middle of the crowd.

      Standing only. Earplugs are free at the bar.
  de:
    title: Blaskapelle trifft Techno
    teaser: Elf Leute spielen Clubklassiker ganz ohne Kabel.
    priceNote: 24 €
    body: |-
      Die Band beginnt mitten im Publikum.

      Nur Stehplätze. Ohrstöpsel gibt es gratis an der Bar.

- id: citadel-fair
  start: friday+8 11:00
  end: friday+9 19:00
  facts:
    category: festival
    district: spandau
    lat: 52.5411
    lng: 13.2128
    address: Am Juliusturm 64, 13599 Berlin
    openingHours: 11:00-19:00
    tags: [outdoor, family]
    images: [spandau-citadel.svg]
  en:
    title: Jugglers and smiths at the citadel
    teaser: A weekend of crafts, acrobats and open fires inside the walls.
    priceNote: €10, children €5
    body: |-
      Children can forge a nail or try the crossbow range.

      The fire show begins an hour before closing.
  de:
    title: Gaukler und Schmiede auf der Zitadelle
    teaser: Ein Wochenende mit Handwerk, Akrobatik und Feuerstellen.
    priceNote: 10 €, Kinder 5 €
    body: |-
      Kinder schmieden einen Nagel oder probieren die Armbrust aus.

      Die Feuershow beginnt eine Stunde vor Schluss.

- id: clothes-swap
  start: friday+8 12:00
  end: friday+8 17:00
  facts:
    category: market
    district: tempelhof-schoeneberg
    lat: 52.4966
    lng: 13.3546
    address: Winterfeldtplatz, 10781 Berlin
    tags: [free, indoor]
    images: [vintage-clothes.svg]
  en:
    title: Big clothes swap
    teaser: Bring up to ten pieces and take as many home.
    body: |-
      A tailor fixes hems and buttons while you browse.

      Whatever is left goes to a shelter.
  de:
    title: Großer Kleidertausch
    teaser: Bring bis zu zehn Teile mit und nimm ebenso viele nach Hause.
    body: |-
      Eine Schneiderin richtet Säume und Knöpfe, während du stöberst.

      Was übrig bleibt, geht an eine Notunterkunft.

- id: museum-late
  start: friday+8 18:00
  end: friday+8 23:30
  facts:
    category: museum
    district: mitte
    lat: 52.5195
    lng: 13.3987
    address: Bodestraße 1, 10178 Berlin
    tags: [indoor]
    images: [sculpture-hall.svg]
  en:
    title: Sculptures by torchlight
    teaser: The galleries go dark and the curators hand out lamps.
    priceNote: €14
    body: |-
      Raking light reveals chisel marks and traces of paint.

      Tours in English leave at 19:00 and 21:00.
  de:
    title: Skulpturen im Taschenlampenlicht
    teaser: Die Säle bleiben dunkel, das Museum verteilt Lampen.
    priceNote: 14 €
    body: |-
      Im Streiflicht zeigen sich Meißelspuren und Farbreste.

      Führungen beginnen jede halbe Stunde.

- id: rooftop-dance
  start: friday+8 18:00
  end: friday+9 01:00
  facts:
    category: club
    district: neukoelln
    lat: 52.4821
    lng: 13.4322
    address: Karl-Marx-Straße 66, 12043 Berlin
    tags: [indoor]
    images: [rooftop-bar.svg]
  en:
    title: Early dance above the roofs
    teaser: A club night that has you in bed by two.
    priceNote: €8
    body: |-
      Soul gives way to house as the lights of the city come on.

      Take the lift to the top parking deck.
  de:
    title: Früh tanzen über den Dächern
    teaser: Eine Clubnacht, nach der du um zwei im Bett liegst.
    priceNote: 8 €
    body: |-
      Auf Soul folgt House, während in der Stadt die Lichter angehen.

      Nimm den Aufzug zum obersten Parkdeck.

- id: family-cinema
  start: friday+9 11:00
  end: friday+9 12:15
  facts:
    category: cinema
    district: reinickendorf
    lat: 52.5893
    lng: 13.2833
    address: Alt-Tegel 2, 13507 Berlin
    tags: [indoor, family]
    images: [open-air-cinema.svg]
  de:
    title: Mein erster Kinobesuch
    teaser: Kurze Trickfilme, leiser Ton und etwas Licht im Saal.
    priceNote: 4 €
    body: |-
      Das Programm passt für Kinder ab vier und hat eine Tobepause.

      Alle bekommen eine Urkunde und eine kleine Tüte Popcorn.

- id: cycle-tour
  start: friday+9 10:00
  end: friday+9 13:00
  facts:
    category: sport
    district: marzahn-hellersdorf
    lat: 52.5386
    lng: 13.5757
    address: Blumberger Damm 44, 12685 Berlin
    tags: [free, outdoor, family]
    images: [cycling.svg]
  en:
    title: Family ride through the Wuhle valley
    teaser: Fourteen car-free kilometres with a playground stop.
    body: |-
      The pace suits children who ride on their own.

      A mechanic checks brakes and tyres before the start.
  de:
    title: Familienradtour durchs Wuhletal
    teaser: Vierzehn autofreie Kilometer mit Spielplatzpause.
    body: |-
      Das Tempo passt für Kinder, die allein fahren.

      Vor dem Start werden Bremsen und Reifen geprüft.

- id: estate-walk
  start: friday+9 14:00
  end: friday+9 16:00
  facts:
    category: walk
    district: neukoelln
    lat: 52.4483
    lng: 13.449
    address: Fritz-Reuter-Allee 44, 12359 Berlin
    tags: [outdoor]
    images: [horseshoe-estate.svg]
  en:
    title: The colours of the Horseshoe Estate
    teaser: An architect explains why no two front doors look alike.
    priceNote: €11
    body: |-
      The tour includes a flat with its original kitchen.

      Groups are limited to twenty.
  de:
    title: Die Farben der Hufeisensiedlung
    teaser: Ein Architekt erklärt, warum keine Haustür der anderen gleicht.
    priceNote: 11 €
    body: |-
      Zur Tour gehört eine Wohnung mit Originalküche.

      Höchstens zwanzig Personen können mitgehen.

- id: street-party
  start: friday+15
  facts:
    category: festival
    district: pankow
    lat: 52.5364
    lng: 13.4172
    address: Kollwitzplatz, 10435 Berlin
    tags: [free, outdoor, family]
    images: [street-festival.svg]
  en:
    title: Neighbourhood day at Kollwitzplatz
    teaser: One long table, two stages and no cars.
    body: |-
      Residents bring cake and the music school supplies the bands.

      A children's flea market runs along the playground.
  de:
    title: Nachbarschaftstag am Kollwitzplatz
    teaser: Eine lange Tafel, zwei Bühnen und keine Autos.
    body: |-
      Die Nachbarschaft bringt Kuchen, die Musikschule stellt die Bands.

      Am Spielplatz gibt es einen Kinderflohmarkt.

- id: neon-signs
  start: today-30
  end: today+62
  facts:
    category: exhibition
    district: friedrichshain-kreuzberg
    lat: 52.5177
    lng: 13.4388
    address: Karl-Marx-Allee 78, 10243 Berlin
    openingHours: Tu-Su 11:00-19:00
    tags: [indoor, family]
    images: [karl-marx-allee.svg]
  en:
    title: 'Neon: the city in letters'
    teaser: Ninety rescued shop signs glow again.
    priceNote: €10, concessions €6
    body: |-
      Fishmongers, cinemas and hairdressers from East and West hang side by side.

      A glassblower bends new tubes on Saturdays.
  de:
    title: 'Neon: Die Stadt in Buchstaben'
    teaser: Neunzig gerettete Ladenschriften leuchten wieder.
    priceNote: 10 €, ermäßigt 6 €
    body: |-
      Fischläden, Kinos und Friseure aus Ost und West hängen nebeneinander.

      Samstags biegt eine Glasbläserin neue Röhren.

- id: night-shift
  start: today-45
  end: today+20
  facts:
    category: exhibition
    district: charlottenburg-wilmersdorf
    lat: 52.5067
    lng: 13.3305
    address: Hardenbergstraße 22, 10623 Berlin
    openingHours: 11:00-20:00
    tags: [indoor]
    images: [gallery.svg]
  en:
    title: Night shift
    teaser: Portraits of the people who keep Berlin running after midnight.
    priceNote: €12
    body: |-
      Bakers, nurses and tram drivers were photographed at the end of their shifts.

      Headphones beside each picture play their stories.
  de:
    title: Nachtschicht
    teaser: Porträts der Menschen, die Berlin nach Mitternacht am Laufen halten.
    priceNote: 12 €
    body: |-
      Bäcker, Pflegerinnen und Tramfahrer wurden bei Schichtende fotografiert.

      Über Kopfhörer erzählen sie ihre Geschichten.

- id: unbuilt-city
  start: today-12
  end: today+95
  facts:
    category: exhibition
    district: mitte
    lat: 52.5125
    lng: 13.413
    address: Am Köllnischen Park 3, 10179 Berlin
    openingHours: Mo-Sa 10:00-18:00; PH off
    tags: [free, indoor]
    images: [tv-tower.svg]
  en:
    title: The Berlin that was never built
    teaser: Models of towers, canals and stations that stayed on paper.
    body: |-
      Thirty projects from two centuries stand on one large map.

      Visitors can vote for the one they miss most.
  de:
    title: Das nie gebaute Berlin
    teaser: Modelle von Türmen, Kanälen und Bahnhöfen, die Entwurf blieben.
    body: |-
      Dreißig Projekte aus zwei Jahrhunderten stehen auf einem großen Stadtplan.

      Du kannst abstimmen, welches dir am meisten fehlt.

- id: night-plants
  start: today-8
  end: today+34
  facts:
    category: exhibition
    district: steglitz-zehlendorf
    lat: 52.4547
    lng: 13.307
    address: Königin-Luise-Straße 6, 14195 Berlin
    openingHours: 09:00-18:00
    tags: [indoor, family]
    images: [greenhouse.svg]
  en:
    title: Plants that bite
    teaser: Sundews, pitchers and flytraps fill the small greenhouse.
    priceNote: €8, children €3
    body: |-
      Magnifying glasses show how each trap works.

      Feeding time is at 14:00 every day.
  de:
    title: Pflanzen mit Biss
    teaser: Sonnentau, Kannenpflanzen und Fliegenfallen im kleinen Gewächshaus.
    priceNote: 8 €, Kinder 3 €
    body: |-
      Unter der Lupe siehst du, wie jede Falle funktioniert.

      Gefüttert wird täglich um 14 Uhr.

- id: laundry-history
  start: today-60
  end: today+4
  facts:
    category: exhibition
    district: treptow-koepenick
    lat: 52.445
    lng: 13.5785
    address: Alter Markt 1, 12555 Berlin
    openingHours: Tu-Th 10:00-17:00; Sa,Su 14:00-18:00
    tags: [free, indoor]
    images: [koepenick-town-hall.svg]
  en:
    title: Berlin's wash house
    teaser: How Köpenick came to do the laundry for a whole city.
    body: |-
      Mangles, ledgers and letters tell of the women who ran the trade.

      This is the exhibition's final week.
  de:
    title: Die Waschküche Berlins
    teaser: Wie Köpenick dazu kam, für eine ganze Stadt zu waschen.
    body: |-
      Mangeln, Kassenbücher und Briefe erzählen von den Frauen des Gewerbes.

      Die Ausstellung läuft nur noch wenige Tage.

- id: sound-rooms
  start: today+9
  end: today+70
  facts:
    category: exhibition
    district: lichtenberg
    lat: 52.5268
    lng: 13.5
    address: Herzbergstraße 40, 10365 Berlin
    openingHours: We-Su 12:00-20:00
    tags: [indoor]
    images: [listening-station.svg]
  en:
    title: Rooms for listening
    teaser: Six sound installations in a former margarine factory.
    priceNote: €9
    body: |-
      One room plays the Spree from under water, another the hum of the power grid.

      Allow about an hour.
  de:
    title: Räume zum Hören
    teaser: Sechs Klanginstallationen in einer früheren Margarinefabrik.
    priceNote: 9 €
    body: |-
      Ein Raum spielt die Spree unter Wasser, ein anderer das Summen des Stromnetzes.

      Plane etwa eine Stunde ein.

- id: growers-market
  facts:
    category: market
    district: spandau
    lat: 52.5372
    lng: 13.2046
    address: Markt, 13597 Berlin
    openingHours: We,Sa 09:00-15:00
    tags: [free, outdoor]
    images: [community-garden.svg]
  en:
    title: Havelland growers' market
    teaser: Vegetables, smoked fish and honey from just beyond the city limits.
    body: |-
      All sixteen stalls sell only what they produce.

      The fish rolls are usually gone by one.
  de:
    title: Havelländer Erzeugermarkt
    teaser: Gemüse, Räucherfisch und Honig von kurz hinter der Stadtgrenze.
    body: |-
      Alle sechzehn Stände verkaufen nur, was sie selbst herstellen.

      Die Fischbrötchen sind meist um eins ausverkauft.

- id: board-games
  start: friday+1 13:00
  end: friday+1 19:00
  facts:
    category: other
    district: marzahn-hellersdorf
    lat: 52.5477
    lng: 13.5564
    address: Marzahner Promenade 55, 12679 Berlin
    tags: [free, indoor, family]
    images: [coffee-and-cake.svg]
  en:
    title: Board game afternoon
    teaser: Three hundred games, and volunteers who explain the rules.
    body: |-
      Flags on the tables show who is looking for players.

      A quiet corner is set aside for small children.
  de:
    title: Brettspielnachmittag
    teaser: Dreihundert Spiele und Freiwillige, die die Regeln erklären.
    body: |-
      Fähnchen auf den Tischen zeigen, wo noch jemand mitspielen kann.

      Für kleine Kinder gibt es eine ruhige Ecke.

- id: organ-evening
  start: friday+2 18:00
  end: friday+2 19:15
  facts:
    category: music
    district: reinickendorf
    lat: 52.6205
    lng: 13.3557
    address: Alt-Lübars 24, 13469 Berlin
    tags: [free, indoor]
    images: [village-green.svg]
  en:
    title: Evening music in the village church
    teaser: Baroque sonatas for recorder and organ, by candlelight.
    body: |-
      The church seats only ninety, so arrive early.

      Donations go towards the organ's repair.
  de:
    title: Abendmusik in der Dorfkirche
    teaser: Barocksonaten für Blockflöte und Orgel bei Kerzenlicht.
    body: |-
      Die Kirche hat nur neunzig Plätze, komm also früh.

      Spenden fließen in die Reparatur der Orgel.
