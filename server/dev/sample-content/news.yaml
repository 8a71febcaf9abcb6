# Invented, model-written news for development. None of it happened.

- id: ring-bridge
  ageMinutes: 4
  facts:
    category: development
    district: charlottenburg-wilmersdorf
    images: [construction-site.svg]
  en:
    title: New footbridge over the Ringbahn is lifted into place
    teaser: A 140-tonne steel span now links Halensee with the allotments across the tracks. It opens to walkers and cyclists in eight weeks.
    body: |-
      Two cranes swung the 52-metre span over the tracks in a single night. Around 300 neighbours watched from the embankment, and applauded when the first bolts went in shortly after three.

      The bridge cuts the walk to the S-Bahn by eleven minutes. Ramps on both sides are flat enough for wheelchairs and cargo bikes.

      ## What happens next

      - Railings and lighting follow this month.
      - The deck gets a non-slip surface once the weather is dry.
      - The old stairs stay open until the bridge is ready.
  de:
    title: Neue Fußgängerbrücke über die Ringbahn ist eingehoben
    teaser: Ein 140 Tonnen schwerer Stahlträger verbindet Halensee jetzt mit den Kleingärten jenseits der Gleise. In acht Wochen wird eröffnet.
    body: |-
      Zwei Kräne hoben das 52 Meter lange Bauteil in einer einzigen Nacht über die Gleise. Rund 300 Menschen sahen von der Böschung aus zu und klatschten, als kurz nach drei die ersten Bolzen saßen.

      Der Weg zur S-Bahn wird elf Minuten kürzer. Die Rampen auf beiden Seiten sind flach genug für Rollstühle und Lastenräder.

      ## So geht es weiter

      - Geländer und Beleuchtung folgen noch in diesem Monat.
      - Der rutschfeste Belag kommt, sobald es trocken ist.
      - Die alte Treppe bleibt bis zur Eröffnung offen.

- id: water-main
  ageMinutes: 26
  facts:
    category: public_safety
    district: neukoelln
    images: [public-safety.svg]
  en:
    title: Burst water main closes part of Sonnenallee
    teaser: The road is shut between Pannierstraße and Weichselstraße. About 400 households are without water.
    body: |-
      The pipe gave way in the early hours and flooded several cellars. Nobody was hurt. The fire brigade has pumped out the buildings and is checking their wiring.

      A water tanker is parked on the corner of Weichselstraße. Repairs should take **three days**, and buses are diverted until then.
  de:
    title: Wasserrohrbruch legt Teil der Sonnenallee lahm
    teaser: Zwischen Pannierstraße und Weichselstraße ist die Straße gesperrt. Rund 400 Haushalte haben kein Wasser.
    body: |-
      Das Rohr brach am frühen Morgen, mehrere Keller liefen voll. Verletzt wurde niemand. Die Feuerwehr hat die Häuser leer gepumpt und prüft die Stromleitungen.

      An der Ecke Weichselstraße steht ein Wasserwagen. Die Reparatur dauert voraussichtlich **drei Tage**, so lange werden die Busse umgeleitet.

- id: sunday-libraries
  ageMinutes: 55
  facts:
    category: politics
    images: [book-stall.svg]
  en:
    title: Twelve libraries will open on Sundays
    teaser: One branch in every district joins a year-long trial, with self-service lending from 11:00 to 17:00.
    body: |-
      The budget committee has released 2.1 million euros for the trial. Visitors can read, work and borrow at the machines, while the information desks stay closed.

      Unions had objected to Sunday shifts, so only volunteers among the staff will take part. Visitor numbers will be reviewed after six months.
  de:
    title: Zwölf Bibliotheken öffnen künftig sonntags
    teaser: In jedem Bezirk macht ein Haus beim einjährigen Versuch mit. Ausgeliehen wird von 11 bis 17 Uhr am Automaten.
    body: |-
      Der Hauptausschuss hat 2,1 Millionen Euro für den Versuch freigegeben. Lesen, Arbeiten und Ausleihen sind möglich, die Auskunft bleibt geschlossen.

      Die Gewerkschaften hatten Sonntagsschichten abgelehnt, deshalb arbeitet nur, wer sich freiwillig meldet. Nach sechs Monaten werden die Besuchszahlen ausgewertet.

- id: roof-garden
  ageMinutes: 90
  facts:
    category: community
    district: friedrichshain-kreuzberg
    images: [community-garden.svg]
  en:
    title: Neighbours turn a car park roof into a garden
    teaser: Eighty raised beds near Moritzplatz are ready for planting, and half are still free.
    body: |-
      Volunteers spent five weekends hauling soil up the ramps. Rainwater from the roof next door fills six tanks, enough for a dry fortnight.

      A bed costs 20 euros a year. Households without a balcony come first.
  de:
    title: Nachbarschaft macht Parkdeck zum Garten
    teaser: Am Moritzplatz stehen achtzig Hochbeete bereit, die Hälfte ist noch frei.
    body: |-
      Fünf Wochenenden lang haben Freiwillige Erde die Rampen hinaufgeschafft. Regenwasser vom Nachbardach füllt sechs Tanks, genug für zwei trockene Wochen.

      Ein Beet kostet 20 Euro im Jahr. Haushalte ohne Balkon haben Vorrang.

- id: walk-in-offices
  ageMinutes: 130
  facts:
    category: city
  en:
    title: Citizens' offices add a weekly walk-in day
    teaser: On Wednesdays you can register an address or collect an ID card without an appointment.
    body: |-
      Tickets are handed out from 08:00, and a display at the door shows the expected wait. In a test at three offices, most people were seen within 40 minutes.

      Passport applications still need a booking. Bring your landlord's confirmation if you have moved.
  de:
    title: Bürgerämter führen einen Tag ohne Termin ein
    teaser: Mittwochs kannst du dich künftig spontan anmelden oder deinen Ausweis abholen.
    body: |-
      Wartenummern gibt es ab 8 Uhr, eine Anzeige am Eingang nennt die Wartezeit. Beim Test in drei Ämtern waren die meisten nach 40 Minuten an der Reihe.

      Für Reisepässe ist weiter ein Termin nötig. Wer umgezogen ist, braucht die Wohnungsgeberbestätigung.

- id: tram-tracks
  ageMinutes: 175
  facts:
    category: development
    district: pankow
    images: [tram-street.svg]
  en:
    title: Kastanienallee gets quieter tram tracks
    teaser: Rails on rubber bedding should halve the rumble. Work starts next month and takes ten weeks.
    body: |-
      The worn track is being replaced in three sections, so shops and cafés stay reachable. Two stops will be raised for level boarding.

      Replacement buses run on Schönhauser Allee. Cyclists are guided along Choriner Straße.
  de:
    title: Kastanienallee bekommt leisere Tramgleise
    teaser: Schienen auf Gummilagern sollen das Dröhnen halbieren. Die Arbeiten beginnen nächsten Monat und dauern zehn Wochen.
    body: |-
      Die abgenutzten Gleise werden in drei Abschnitten getauscht, Läden und Cafés bleiben erreichbar. Zwei Haltestellen werden für den ebenen Einstieg erhöht.

      Ersatzbusse fahren über die Schönhauser Allee. Der Radverkehr wird durch die Choriner Straße geführt.

- id: pickpockets
  ageMinutes: 220
  facts:
    category: public_safety
    district: mitte
  en:
    title: Police warn of fake petitions at Alexanderplatz
    teaser: Thieves use a clipboard to hide their hands. Fourteen phones were reported stolen in one week.
  de:
    title: Polizei warnt vor falschen Spendensammlern am Alexanderplatz
    teaser: Diebe verdecken ihre Hände mit einem Klemmbrett. In einer Woche wurden vierzehn Handys als gestohlen gemeldet.

- id: old-town-vote
  ageMinutes: 270
  facts:
    category: politics
    district: spandau
    images: [old-town-lane.svg]
  en:
    title: Spandau votes for a car-free market square
    teaser: From summer, only deliveries and residents may drive into the heart of the old town.
    body: |-
      The district assembly passed the plan by 29 votes to 24 after a three-hour debate. Retractable bollards will close the entrances from 11:00.

      Traders won a concession: the first hour in the nearby car park will be free.
  de:
    title: Spandau stimmt für einen autofreien Markt
    teaser: Ab dem Sommer dürfen nur noch Lieferverkehr und Anwohnende ins Herz der Altstadt fahren.
    body: |-
      Die Bezirksverordneten beschlossen den Plan nach drei Stunden Debatte mit 29 zu 24 Stimmen. Versenkbare Poller sperren die Zufahrten ab 11 Uhr.

      Der Handel setzte einen Ausgleich durch: Die erste Stunde im nahen Parkhaus wird kostenlos.

- id: repair-cafe
  ageMinutes: 330
  facts:
    category: community
    district: lichtenberg
  de:
    title: Repair-Café in Karlshorst rettet das tausendste Gerät
    teaser: Ein Toaster von 1984 läuft wieder. Das Team sucht jetzt Verstärkung für die Nähmaschinen.
    body: |-
      Seit vier Jahren wird jeden Dienstag im alten Pförtnerhaus geschraubt. Zwei von drei Geräten gehen heil wieder nach Hause, am häufigsten Lampen und Staubsauger.

      Die Hilfe ist kostenlos, Ersatzteile zahlst du selbst.

- id: lake-path
  ageMinutes: 400
  facts:
    category: city
    district: steglitz-zehlendorf
    images: [lake.svg]
  en:
    title: Schlachtensee shore path reopens
    teaser: The northern bank is walkable again after storm damage, with new benches and two bathing steps.
    body: |-
      Foresters removed 31 unstable trees and secured the slope with woven willow. The trunks stay on the ground as a habitat for beetles.

      The full loop is 5.5 kilometres. Fences protect the young reeds for another two years.
  de:
    title: Uferweg am Schlachtensee ist wieder frei
    teaser: Nach den Sturmschäden ist das Nordufer wieder begehbar, mit neuen Bänken und zwei Badetreppen.
    body: |-
      Das Forstamt hat 31 unsichere Bäume gefällt und den Hang mit Weidengeflecht gesichert. Die Stämme bleiben als Lebensraum für Käfer liegen.

      Die ganze Runde ist 5,5 Kilometer lang. Zäune schützen das junge Schilf noch zwei Jahre.

- id: timber-homes
  ageMinutes: 480
  facts:
    category: development
    district: reinickendorf
    images: [tegel-airport.svg]
  en:
    title: First timber homes rise on the old Tegel airfield
    teaser: The shell of a six-storey block with 118 flats is complete. Half will be let at subsidised rents.
    body: |-
      Walls arrive ready-made from Brandenburg, and each floor took nine days to assemble. The courtyard is built to soak up heavy rain.

      Applications open six months before the first tenants move in.
  de:
    title: Erste Holzhäuser wachsen auf dem alten Flugfeld Tegel
    teaser: Der Rohbau eines Sechsgeschossers mit 118 Wohnungen steht. Die Hälfte wird gefördert vermietet.
    body: |-
      Die Wände kommen fertig aus Brandenburg, jedes Stockwerk war in neun Tagen montiert. Der Hof ist so angelegt, dass er Starkregen aufnimmt.

      Bewerbungen sind ab sechs Monate vor dem Einzug möglich.

- id: bomb-defused
  ageMinutes: 570
  facts:
    category: public_safety
    district: treptow-koepenick
  en:
    title: Wartime bomb defused in Oberschöneweide
    teaser: All 3,200 residents are back home, and the trams are running again.
    body: |-
      Builders found the 250-kilogram bomb near the river bank. Specialists removed its fuse with a water-jet cutter in just under an hour.

      A school gym served as a shelter during the evacuation.
  de:
    title: Weltkriegsbombe in Oberschöneweide entschärft
    teaser: Alle 3.200 Anwohnenden sind wieder zu Hause, die Straßenbahnen fahren wieder.
    body: |-
      Bauarbeiter hatten die 250-Kilo-Bombe nahe dem Ufer gefunden. Fachleute trennten den Zünder in knapp einer Stunde mit einem Wasserstrahl heraus.

      Während der Räumung diente eine Turnhalle als Notunterkunft.

- id: youth-budget
  ageMinutes: 700
  facts:
    category: politics
    district: marzahn-hellersdorf
  en:
    title: Teenagers decide how to spend 150,000 euros
    teaser: Floodlights for the skate park won the district's first youth budget vote.
    body: |-
      More than 4,000 pupils voted on 38 ideas. A rehearsal room and drinking fountains at three sports grounds will also be funded.

      The district has promised to finish all three projects within a year.
  de:
    title: Jugendliche entscheiden über 150.000 Euro
    teaser: Beim ersten Jugendhaushalt des Bezirks gewinnt Flutlicht für den Skatepark.
    body: |-
      Mehr als 4.000 Schülerinnen und Schüler stimmten über 38 Ideen ab. Geld gibt es auch für einen Proberaum und Trinkbrunnen an drei Sportplätzen.

      Der Bezirk will alle drei Projekte innerhalb eines Jahres umsetzen.

- id: skylarks
  ageMinutes: 850
  facts:
    category: community
    district: tempelhof-schoeneberg
    images: [tempelhof-field.svg]
  en:
    title: Volunteers wanted to count Tempelhof's skylarks
    teaser: No experience is needed, only early mornings and a good ear.
    body: |-
      The survey covers the fenced meadows between the runways. Each team walks a fixed route four times and marks every singing bird on a map.

      An evening course teaches the song and the method. Binoculars can be borrowed.
  de:
    title: Freiwillige für die Feldlerchen-Zählung gesucht
    teaser: Vorkenntnisse brauchst du auf dem Tempelhofer Feld nicht, nur einen Wecker und gute Ohren.
    body: |-
      Gezählt wird auf den eingezäunten Wiesen zwischen den Landebahnen. Jedes Team geht viermal eine feste Route und trägt jeden singenden Vogel in eine Karte ein.

      Ein Abendkurs erklärt Gesang und Methode. Ferngläser können geliehen werden.

- id: english-helpline
  ageMinutes: 1000
  facts:
    category: city
  en:
    title: Tenant advice line adds English-language hours
    teaser: Advisers answer questions on deposits, rent rises and sublets on two evenings a week.
    body: |-
      One caller in five had asked for English, the service says. The new hours are Tuesday and Thursday from 17:00 to 20:00.

      Advice is free. Have your contract and your latest service charge statement to hand.

- id: school-campus
  ageMinutes: 1250
  facts:
    category: development
    district: lichtenberg
    images: [construction-site.svg]
  en:
    title: Rummelsburg's new school opens a term early
    teaser: The building has room for 580 children, and a sports hall that clubs can use in the evening.
    body: |-
      Classrooms are grouped around shared study areas instead of corridors. Solar panels cover two thirds of the electricity demand.

      The containers at the neighbouring school will be removed in the holidays.
  de:
    title: Neue Schule in Rummelsburg öffnet ein Halbjahr früher
    teaser: Das Haus bietet Platz für 580 Kinder und eine Sporthalle, die abends Vereine nutzen können.
    body: |-
      Die Klassenräume liegen nicht an Fluren, sondern um gemeinsame Lernflächen. Solarmodule decken zwei Drittel des Strombedarfs.

      Die Container der Nachbarschule werden in den Ferien abgebaut.

- id: storm-warning
  ageMinutes: 1450
  facts:
    category: public_safety
  en:
    title: Parks checked for loose branches after gale
    teaser: The fire brigade answered 212 calls in one night. Some paths remain taped off.
    body: |-
      Gusts reached 95 kilometres an hour. Most calls concerned fallen branches and scaffolding, and two people were slightly hurt.

      Stay out of the forests for now. Call [112](tel:112) only if someone is in danger.
  de:
    title: Parks werden nach dem Sturm auf lose Äste geprüft
    teaser: Die Feuerwehr rückte in einer Nacht 212 Mal aus. Einige Wege bleiben abgesperrt.
    body: |-
      Die Böen erreichten 95 Kilometer pro Stunde. Meist ging es um Äste und Baugerüste, zwei Menschen wurden leicht verletzt.

      Meide vorerst die Wälder. Ruf die [112](tel:112) nur an, wenn jemand in Gefahr ist.

- id: holiday-flats
  ageMinutes: 1600
  facts:
    category: politics
    district: mitte
    images: [tenement-street.svg]
  en:
    title: Mitte returns 240 holiday flats to the rental market
    teaser: Inspectors compared online listings with the register of permits.
    body: |-
      Most of the flats are in Moabit and around Rosenthaler Platz. Their owners paid a total of 1.3 million euros in fines.

      The district is hiring four more inspectors. Another 600 cases are open.
  de:
    title: Mitte holt 240 Ferienwohnungen auf den Mietmarkt zurück
    teaser: Das Amt hat Online-Inserate mit den erteilten Genehmigungen abgeglichen.
    body: |-
      Die meisten Wohnungen liegen in Moabit und am Rosenthaler Platz. Die Eigentümer zahlten zusammen 1,3 Millionen Euro Bußgeld.

      Der Bezirk stellt vier weitere Kontrollkräfte ein. 600 Verfahren sind noch offen.

- id: canal-cleanup
  ageMinutes: 1750
  facts:
    category: community
    district: neukoelln
    images: [canal-bank.svg]
  en:
    title: Paddlers pull two tonnes of rubbish from the canal
    teaser: The haul included 19 bicycles, 11 scooters and an empty safe.
    body: |-
      Sixty volunteers worked along Maybachufer in canoes and on paddleboards. A workshop will restore the four best bicycles.

      The group meets again on the first Saturday of next month. Gloves and boats are provided.
  de:
    title: Paddler holen zwei Tonnen Müll aus dem Kanal
    teaser: Zum Fang gehören 19 Fahrräder, 11 Roller und ein leerer Tresor.
    body: |-
      Sechzig Freiwillige waren mit Kanus und Boards am Maybachufer unterwegs. Die vier besten Räder arbeitet eine Werkstatt wieder auf.

      Das nächste Treffen ist am ersten Samstag im kommenden Monat. Handschuhe und Boote werden gestellt.

- id: pool-hours
  ageMinutes: 1900
  facts:
    category: city
    district: pankow
  en:
    title: Indoor pool in Prenzlauer Berg opens earlier
    teaser: Lanes are available from 06:00 on weekdays now that three lifeguard posts have been filled.
  de:
    title: Schwimmhalle in Prenzlauer Berg öffnet früher
    teaser: Drei Stellen am Beckenrand sind besetzt, deshalb kannst du werktags schon ab 6 Uhr Bahnen ziehen.

- id: cycle-route
  ageMinutes: 2200
  facts:
    category: development
    district: friedrichshain-kreuzberg
    images: [cycling.svg]
  en:
    title: Protected cycle lanes reach Ostkreuz
    teaser: The last 700 metres close a gap on one of the busiest routes in the east.
    body: |-
      Concrete kerbs separate the lanes from traffic, and two junctions have their own bicycle signals. About 9,000 people ride here each day.

      Eight loading bays replace the double parking that used to block the road.
  de:
    title: Geschützte Radwege reichen jetzt bis zum Ostkreuz
    teaser: Die letzten 700 Meter schließen eine Lücke auf einer der wichtigsten Routen im Osten.
    body: |-
      Betonborde trennen die Spuren vom Autoverkehr, zwei Kreuzungen haben eigene Radampeln. Täglich fahren hier rund 9.000 Menschen.

      Acht Ladezonen sollen das Parken in zweiter Reihe beenden.

- id: phone-fraud
  ageMinutes: 2500
  facts:
    category: public_safety
    district: steglitz-zehlendorf
  en:
    title: Bank clerk stops phone fraud in Lankwitz
    teaser: An 84-year-old was about to hand her savings to callers posing as police officers.
    body: |-
      The clerk became suspicious when the customer asked for 18,000 euros in cash. Officers arrested a man who came to collect the money.

      The police never ask for cash or valuables. Hang up and dial [110](tel:110) yourself.
  de:
    title: Bankangestellte verhindert Telefonbetrug in Lankwitz
    teaser: Eine 84-Jährige wollte ihr Erspartes an falsche Polizisten übergeben.
    body: |-
      Die Angestellte wurde misstrauisch, als die Kundin 18.000 Euro in bar verlangte. Die Polizei nahm einen Mann fest, der das Geld abholen wollte.

      Die Polizei fragt nie nach Geld oder Wertsachen. Leg auf und wähle selbst die [110](tel:110).

- id: ferry-vote
  ageMinutes: 2750
  facts:
    category: politics
    district: treptow-koepenick
  de:
    title: Bezirk fordert ganzjährige Fähre über die Müggelspree
    teaser: Alle Fraktionen stimmen für den Antrag. Entscheiden muss nun der Senat.
    body: |-
      Im Winter müssen Schulkinder aus Rahnsdorf bisher einen Umweg von 40 Minuten fahren. Der ganzjährige Betrieb würde etwa 180.000 Euro kosten.

      Eine Antwort der Verkehrsverwaltung wird in drei Monaten erwartet.

- id: choir
  ageMinutes: 2950
  facts:
    category: community
    district: spandau
    images: [concert-hall.svg]
  en:
    title: Siemensstadt's choir for bad singers has a waiting list
    teaser: What began with nine people in a canteen now fills a church hall.
    body: |-
      There are no auditions and no sheet music. The repertoire runs from sea shanties to eighties pop, and members range from 16 to 91.

      A second group starts on Mondays next month.
  de:
    title: Chor für schiefe Töne in Siemensstadt hat eine Warteliste
    teaser: Was mit neun Leuten in einer Kantine begann, füllt heute einen Gemeindesaal.
    body: |-
      Es gibt weder Vorsingen noch Noten. Das Repertoire reicht vom Shanty bis zum Pop der Achtziger, die Mitglieder sind 16 bis 91 Jahre alt.

      Ab nächstem Monat probt montags eine zweite Gruppe.

- id: bulky-waste
  ageMinutes: 3200
  facts:
    category: city
    district: marzahn-hellersdorf
    images: [recycling.svg]
  en:
    title: Bulky waste days come to eight neighbourhoods
    teaser: Drop off furniture and appliances for free, or take something home from the swap table.
    body: |-
      Lorries will wait at a different car park each Saturday from 08:00 to 13:00. Paint, batteries and rubble are not accepted.

      Last year the district spent 420,000 euros on clearing dumped rubbish.
  de:
    title: Sperrmülltage kommen in acht Kieze
    teaser: Möbel und Elektrogeräte wirst du kostenlos los, am Tauschtisch darfst du etwas mitnehmen.
    body: |-
      Die Fahrzeuge stehen jeden Samstag von 8 bis 13 Uhr auf einem anderen Parkplatz. Farben, Batterien und Bauschutt werden nicht angenommen.

      Im vergangenen Jahr zahlte der Bezirk 420.000 Euro für das Räumen wilder Müllhaufen.

- id: station-lifts
  ageMinutes: 3500
  facts:
    category: development
    district: tempelhof-schoeneberg
  en:
    title: Two new lifts make a Schöneberg station step-free
    teaser: After four years of work, both platforms can be reached without stairs.
    body: |-
      The shafts had to be threaded between a sewer and the listed tunnel roof. Tactile paving now leads from the street to the trains.

      The tiles were fired again from the original patterns.
  de:
    title: Zwei neue Aufzüge machen Schöneberger Bahnhof barrierefrei
    teaser: Nach vier Jahren Bauzeit sind beide Bahnsteige ohne Treppen erreichbar.
    body: |-
      Die Schächte mussten zwischen einen Abwasserkanal und die denkmalgeschützte Tunneldecke passen. Ein Leitsystem führt jetzt von der Straße zu den Zügen.

      Die Fliesen wurden nach den alten Mustern neu gebrannt.

- id: cellar-fire
  ageMinutes: 3900
  facts:
    category: public_safety
    district: reinickendorf
  en:
    title: 'Cellar fire in Märkisches Viertel: residents return'
    teaser: Smoke alarms woke the building in time. A charging battery is the likely cause.
  de:
    title: 'Kellerbrand im Märkischen Viertel: Bewohner sind zurück'
    teaser: Rauchmelder weckten das Haus rechtzeitig. Ursache war vermutlich ein Akku am Ladegerät.

- id: tree-budget
  ageMinutes: 4200
  facts:
    category: politics
    images: [city-park.svg]
  en:
    title: Parliament funds 10,000 new street trees
    teaser: The hottest and least green streets will be planted first.
    body: |-
      The programme runs for three years and includes watering. Limes and maples will be joined by species that cope better with drought.

      The opposition called the number too low, as the city loses about 5,000 trees a year.
  de:
    title: Abgeordnetenhaus bewilligt 10.000 neue Straßenbäume
    teaser: Zuerst wird dort gepflanzt, wo es am heißesten und am wenigsten grün ist.
    body: |-
      Das Programm läuft drei Jahre und schließt das Gießen ein. Zu Linden und Ahorn kommen Arten, die Trockenheit besser vertragen.

      Der Opposition ist das zu wenig, weil die Stadt jährlich rund 5.000 Bäume verliert.

- id: bookshop-coop
  ageMinutes: 4500
  facts:
    category: community
    district: charlottenburg-wilmersdorf
    images: [book-stall.svg]
  en:
    title: Customers buy their bookshop to keep it open
    teaser: More than 300 regulars near Savignyplatz have formed a cooperative.
    body: |-
      The owner had looked for a successor for two years. Shares of 250 euros raised the money in five weeks, and both booksellers keep their jobs.

      Members will take turns hosting the Thursday readings.
  de:
    title: Kundschaft kauft ihre Buchhandlung
    teaser: Mehr als 300 Stammgäste haben am Savignyplatz eine Genossenschaft gegründet.
    body: |-
      Zwei Jahre lang hatte die Inhaberin eine Nachfolge gesucht. Mit Anteilen zu 250 Euro kam das Geld in fünf Wochen zusammen, beide Buchhändler bleiben.

      Die Lesungen am Donnerstag betreuen die Mitglieder reihum.

- id: fountains
  ageMinutes: 4800
  facts:
    category: city
    district: mitte
  en:
    title: Fifteen drinking fountains for Wedding and Moabit
    teaser: Residents chose the sites, most of them beside playgrounds.
    body: |-
      Each fountain has a low spout for children and room for a bottle. The water is tested every month.

      They will run from May to October and are drained before the first frost.
  de:
    title: Fünfzehn Trinkbrunnen für Wedding und Moabit
    teaser: Die Standorte hat die Nachbarschaft ausgesucht, die meisten liegen an Spielplätzen.
    body: |-
      Jeder Brunnen hat einen niedrigen Auslauf für Kinder und Platz für eine Flasche. Das Wasser wird monatlich geprüft.

      Die Brunnen laufen von Mai bis Oktober und werden vor dem ersten Frost entleert.

- id: brewery-studios
  ageMinutes: 5300
  facts:
    category: development
    district: neukoelln
    images: [brewery.svg]
  en:
    title: Old brewery cellars become rehearsal rooms
    teaser: Forty soundproof rooms will be let to bands at nine euros a square metre.
    body: |-
      The vaults stood empty for two decades. A foundation has leased them for 60 years and is adding ventilation and a goods lift.

      A jury will allocate the rooms. Groups that share one get priority.
  de:
    title: Alte Brauereikeller werden zu Proberäumen
    teaser: Vierzig schallgedämmte Räume gehen für neun Euro pro Quadratmeter an Bands.
    body: |-
      Die Gewölbe standen zwei Jahrzehnte leer. Eine Stiftung hat sie für 60 Jahre gepachtet und baut Lüftung und Lastenaufzug ein.

      Eine Jury vergibt die Räume. Wer teilt, wird bevorzugt.

- id: school-street
  ageMinutes: 5700
  facts:
    category: public_safety
    district: pankow
  en:
    title: Weißensee tests a car-free school street
    teaser: The road closes for 45 minutes each morning after several near misses.
    body: |-
      Parents counted 130 cars outside the gate on a typical day. Two drop-off zones have been marked a short walk away.

      The trial lasts until the summer holidays. Residents can still drive out.
  de:
    title: Weißensee testet eine autofreie Schulstraße
    teaser: Nach mehreren Beinahe-Unfällen wird die Straße jeden Morgen für 45 Minuten gesperrt.
    body: |-
      Eltern zählten an einem gewöhnlichen Tag 130 Autos vor dem Tor. Wenige Gehminuten entfernt gibt es nun zwei Haltezonen.

      Der Versuch läuft bis zu den Sommerferien. Anwohnende dürfen weiter hinausfahren.

- id: night-mediators
  ageMinutes: 6100
  facts:
    category: politics
    district: friedrichshain-kreuzberg
    images: [nightlife.svg]
  en:
    title: District hires night mediators for Simon-Dach-Straße
    teaser: Teams of two will settle noise disputes before anyone calls the police.
    body: |-
      They work from Thursday to Saturday until 03:00 and cannot issue fines. Bar owners pay a third of the cost.

      Complaints fell by 40 percent during a six-week test.
  de:
    title: Bezirk schickt Nachtschlichter in die Simon-Dach-Straße
    teaser: Zweierteams sollen Streit um Lärm klären, bevor jemand die Polizei ruft.
    body: |-
      Sie sind von Donnerstag bis Samstag bis 3 Uhr unterwegs und dürfen keine Bußgelder verhängen. Ein Drittel der Kosten tragen die Bars.

      In einem sechswöchigen Test gab es 40 Prozent weniger Beschwerden.

- id: language-cafe
  ageMinutes: 6500
  facts:
    category: community
    district: mitte
    images: [coffee-and-cake.svg]
  en:
    title: Language café in Wedding looks for German speakers
    teaser: Learners outnumber hosts four to one at the Wednesday tables.
    body: |-
      Conversations last twenty minutes, then everyone changes seats. Cards with questions help when the small talk runs out.

      Hosts need no teaching experience. Coffee and cake are on the house.

- id: ferry-pier
  ageMinutes: 7000
  facts:
    category: city
    district: spandau
    images: [kayak.svg]
  en:
    title: Kladow's pier gets a shelter and live departures
    teaser: Ferry passengers no longer have to queue in the rain.
    body: |-
      The timber roof covers 60 people and their bicycles. A display shows the next crossing and the connecting buses.

      The landing stage will be resurfaced next, without interrupting the service.
  de:
    title: Anleger Kladow bekommt ein Dach und eine Abfahrtsanzeige
    teaser: Wer auf die Fähre wartet, steht nicht mehr im Regen.
    body: |-
      Unter das Holzdach passen 60 Menschen samt Fahrrädern. Eine Anzeige nennt die nächste Überfahrt und die Anschlussbusse.

      Als Nächstes wird der Steg bei laufendem Betrieb erneuert.

- id: rooftop-flats
  ageMinutes: 7400
  facts:
    category: development
    district: marzahn-hellersdorf
  en:
    title: Prefab blocks in Hellersdorf gain two storeys
    teaser: Lightweight additions create 96 flats without building on the courtyards.
    body: |-
      The modules are lifted onto five existing blocks. Every staircase gets a lift, which current tenants will not pay for.

      Older residents who want a smaller flat can move up first.
  de:
    title: Plattenbauten in Hellersdorf wachsen um zwei Etagen
    teaser: Leichte Aufbauten schaffen 96 Wohnungen, die Höfe bleiben frei.
    body: |-
      Die Module werden auf fünf bestehende Blöcke gesetzt. Jeder Aufgang erhält einen Aufzug, ohne Aufschlag für die bisherigen Mietparteien.

      Ältere Menschen, die sich verkleinern möchten, dürfen zuerst nach oben ziehen.

- id: bike-coding
  ageMinutes: 7900
  facts:
    category: public_safety
    district: lichtenberg
  de:
    title: Polizei kennzeichnet Fahrräder am Tierpark kostenlos
    teaser: Bring am Donnerstag zwischen 14 und 18 Uhr deinen Ausweis und einen Kaufbeleg mit.

- id: street-name
  ageMinutes: 8400
  facts:
    category: politics
    district: steglitz-zehlendorf
    images: [villa-avenue.svg]
  en:
    title: Residents to choose a name for Dahlem's new square
    teaser: Three women scientists are on the shortlist.
    body: |-
      The square lies between the campus and the U-Bahn. A commission picked the names from 212 suggestions.

      Everyone over 16 who lives in the district can vote until the end of the month.
  de:
    title: Anwohnende wählen den Namen für Dahlems neuen Platz
    teaser: Drei Wissenschaftlerinnen stehen zur Wahl.
    body: |-
      Der Platz liegt zwischen Campus und U-Bahn. Eine Kommission hat die Namen aus 212 Vorschlägen ausgewählt.

      Bis Monatsende dürfen alle ab 16 abstimmen, die im Bezirk wohnen.

- id: village-oven
  ageMinutes: 8900
  facts:
    category: community
    district: reinickendorf
    images: [village-green.svg]
  en:
    title: Lübars fires up its village oven again
    teaser: Once a month, anyone can bring dough and bake in the restored brick oven.
    body: |-
      A retired baker rebuilt the vault with a class of apprentices. It takes four hours to heat and holds thirty loaves.

      Cakes go in afterwards, as the bricks cool down.
  de:
    title: Lübars heizt den Dorfbackofen wieder an
    teaser: Einmal im Monat können alle ihren Teig mitbringen und im restaurierten Steinofen backen.
    body: |-
      Ein Bäcker im Ruhestand hat das Gewölbe mit Auszubildenden neu gemauert. Der Ofen braucht vier Stunden zum Aufheizen und fasst dreißig Laibe.

      In der Restwärme wird danach Kuchen gebacken.

- id: market-move
  ageMinutes: 9400
  facts:
    category: city
    district: charlottenburg-wilmersdorf
    images: [weekly-market.svg]
  en:
    title: Weekly market moves while its square is repaved
    teaser: For twelve weeks the stalls will stand one street further north.
    body: |-
      Market days and hours stay the same. The square is getting level paving and power sockets, so the diesel generators can go.

      Parking is suspended at the temporary site on Wednesdays and Saturdays.
  de:
    title: Wochenmarkt zieht während der Pflasterarbeiten um
    teaser: Zwölf Wochen lang stehen die Stände eine Straße weiter nördlich.
    body: |-
      Markttage und Zeiten bleiben gleich. Der Platz erhält ebenes Pflaster und Stromanschlüsse, damit die Dieselgeneratoren verschwinden.

      Am Ausweichort gilt mittwochs und samstags ein Halteverbot.

- id: riverside-path
  ageMinutes: 10000
  facts:
    category: development
    district: treptow-koepenick
  en:
    title: Gap in the Spree path closes at Niederschöneweide
    teaser: A former factory yard has become 900 metres of public riverside.
    body: |-
      The soil was cleaned to a depth of three metres. An old loading crane remains as a landmark.

      Walkers can now follow the river for six kilometres without crossing a road.
  de:
    title: Lücke im Spreeweg in Niederschöneweide ist geschlossen
    teaser: Aus einem Fabrikhof sind 900 Meter öffentliches Ufer geworden.
    body: |-
      Der Boden wurde drei Meter tief gereinigt. Ein alter Ladekran bleibt als Wahrzeichen stehen.

      Zu Fuß geht es jetzt sechs Kilometer am Fluss entlang, ohne eine Straße zu queren.

- id: junction
  ageMinutes: 10700
  facts:
    category: public_safety
    district: tempelhof-schoeneberg
  en:
    title: Dangerous Tempelhof junction gets separate green phases
    teaser: Turning lorries and cyclists will no longer move at the same time.
    body: |-
      The police recorded 23 collisions here in three years. The accident commission also ordered wider traffic islands.

      Drivers should expect to wait about twenty seconds longer.
  de:
    title: Gefährliche Kreuzung in Tempelhof erhält getrennte Grünphasen
    teaser: Abbiegende Lkw und der Radverkehr fahren künftig nicht mehr gleichzeitig.
    body: |-
      Die Polizei zählte hier 23 Unfälle in drei Jahren. Die Unfallkommission hat außerdem breitere Mittelinseln angeordnet.

      Mit dem Auto wartest du etwa zwanzig Sekunden länger.

- id: tenant-protection
  ageMinutes: 11400
  facts:
    category: politics
    district: neukoelln
  en:
    title: Neukölln extends tenant protection to Britz
    teaser: Luxury renovations will need a permit in an area of 7,000 flats.
    body: |-
      A study found that one household in three already spends over 40 percent of its income on rent. Second bathrooms and merged flats will usually be refused.

      Owners' associations say the rule will delay insulation work.
  de:
    title: Neukölln weitet den Milieuschutz auf Britz aus
    teaser: In einem Gebiet mit 7.000 Wohnungen brauchen Luxussanierungen künftig eine Genehmigung.
    body: |-
      Laut einer Studie gibt jeder dritte Haushalt schon über 40 Prozent des Einkommens für Miete aus. Zweite Bäder und Zusammenlegungen werden in der Regel abgelehnt.

      Eigentümerverbände befürchten, dass sich Dämmarbeiten verzögern.

- id: tool-library
  ageMinutes: 12200
  facts:
    category: community
    district: pankow
    images: [corner-shop.svg]
  en:
    title: A former Späti now lends drills and waffle irons
    teaser: The library of things stocks 400 items, all donated by neighbours.
    body: |-
      Membership costs one euro a month. The carpet cleaner is booked out for weeks, and nobody has yet borrowed the fog machine.

      The shop is open on three afternoons a week.
  de:
    title: Ehemaliger Späti verleiht Bohrmaschinen und Waffeleisen
    teaser: Der Leihladen führt 400 Dinge, alle aus der Nachbarschaft gespendet.
    body: |-
      Die Mitgliedschaft kostet einen Euro im Monat. Der Teppichreiniger ist auf Wochen ausgebucht, die Nebelmaschine wollte noch niemand.

      Geöffnet ist an drei Nachmittagen pro Woche.

- id: siren-test
  ageMinutes: 13000
  facts:
    category: city
  en:
    title: Sirens and phone alerts to be tested next month
    teaser: The one-minute signal needs no action. An all-clear follows 45 minutes later.
  de:
    title: Sirenen und Handywarnungen werden nächsten Monat getestet
    teaser: Beim einminütigen Signal musst du nichts tun. Die Entwarnung folgt 45 Minuten später.

- id: island-bridge
  ageMinutes: 14000
  facts:
    category: development
    district: spandau
  de:
    title: Haselhorst erhält eine Brücke zur Insel Eiswerder
    teaser: Der Siegerentwurf aus Holz und Stahl ist nur für den Fuß- und Radverkehr gedacht.
    body: |-
      Die Jury lobte die schlanken Pfeiler, die den Ruderstrecken nicht im Weg stehen. In der Mitte weitet sich die Brücke zu einem kleinen Platz.

      Baubeginn ist frühestens in zwei Jahren.

- id: boar
  ageMinutes: 15000
  facts:
    category: public_safety
    district: charlottenburg-wilmersdorf
    images: [forest.svg]
  en:
    title: Foresters ask dog owners to watch for wild boar
    teaser: Two dogs were injured near Teufelssee after running into the undergrowth.
    body: |-
      Sows defend their young fiercely. If you meet one, stay calm, leave it a way out and back off slowly.

      Feeding boar is forbidden, as it draws them into gardens.
  de:
    title: Forstamt warnt Hundehalter vor Wildschweinen
    teaser: Am Teufelssee wurden zwei Hunde verletzt, die ins Unterholz gelaufen waren.
    body: |-
      Bachen verteidigen ihren Nachwuchs energisch. Bleib bei einer Begegnung ruhig, lass dem Tier einen Fluchtweg und zieh dich langsam zurück.

      Füttern ist verboten, weil es die Tiere in die Gärten lockt.

- id: assembly-stream
  ageMinutes: 16000
  facts:
    category: politics
    district: lichtenberg
  en:
    title: Lichtenberg's assembly adds live captions
    teaser: Meetings will be streamed with subtitles and archived for a year.
    body: |-
      Residents can also send questions by video. The change follows a petition from the district's disability council.

      Sign language interpreting is available with a week's notice.
  de:
    title: Lichtenbergs Bezirksparlament bekommt Live-Untertitel
    teaser: Die Sitzungen werden mit Untertiteln übertragen und ein Jahr lang archiviert.
    body: |-
      Einwohnerfragen sind künftig auch per Video möglich. Angestoßen hat das der Behindertenbeirat des Bezirks.

      Mit einer Woche Vorlauf wird in Gebärdensprache gedolmetscht.

- id: mill-flour
  ageMinutes: 17200
  facts:
    category: community
    district: marzahn-hellersdorf
    images: [windmill.svg]
  en:
    title: Pupils grow, mill and bake their own rye
    teaser: A Marzahn class followed its bread from a school field to the windmill.
    body: |-
      The plot yielded 38 kilograms of grain, which the children threshed by hand. The miller let them set the sails.

      Next year three more schools want to join.
  de:
    title: Schulklasse baut Roggen an, mahlt und backt selbst
    teaser: Marzahner Kinder begleiteten ihr Brot vom Schulacker bis zur Windmühle.
    body: |-
      Das Beet brachte 38 Kilo Korn, gedroschen wurde von Hand. In der Mühle durften die Kinder die Flügel in den Wind drehen.

      Im nächsten Jahr wollen drei weitere Schulen mitmachen.

- id: park-toilets
  ageMinutes: 18500
  facts:
    category: city
    district: friedrichshain-kreuzberg
  en:
    title: Park toilets stay free after a successful trial
    teaser: Break-ins stopped once the coin boxes were removed.
    body: |-
      Repairs now cost less than the fees ever brought in. Cleaning rises to three times a day at weekends.

      Two more accessible toilets are planned for Volkspark Friedrichshain.
  de:
    title: Parktoiletten bleiben nach erfolgreichem Test kostenlos
    teaser: Seit die Münzfächer fehlen, gibt es keine Aufbrüche mehr.
    body: |-
      Bei den Reparaturen wird mehr gespart, als die Gebühr je einbrachte. Am Wochenende wird nun dreimal täglich gereinigt.

      Im Volkspark Friedrichshain sind zwei weitere barrierefreie Toiletten geplant.

- id: store-conversion
  ageMinutes: 20000
  facts:
    category: development
    district: steglitz-zehlendorf
  en:
    title: Empty Steglitz department store to house a college
    teaser: Classrooms, a market hall and a roof terrace will replace five floors of retail.
    body: |-
      Keeping the concrete frame saves about two years of building. A new light well will be cut through the middle.

      The plans are on display at the town hall for four weeks.
  de:
    title: Leeres Kaufhaus in Steglitz wird zur Volkshochschule
    teaser: Auf fünf Etagen entstehen Kursräume, eine Markthalle und eine Dachterrasse.
    body: |-
      Das Betonskelett bleibt stehen, was etwa zwei Jahre Bauzeit spart. In die Mitte wird ein Lichthof geschnitten.

      Die Pläne liegen vier Wochen im Rathaus aus.

- id: first-aid
  ageMinutes: 21500
  facts:
    category: public_safety
    district: marzahn-hellersdorf
    images: [first-aid.svg]
  en:
    title: Fire station offers free resuscitation lessons
    teaser: The 45-minute sessions in Biesdorf are open to anyone over twelve.
    body: |-
      Participants practise chest compressions and try a defibrillator. An ambulance takes about ten minutes to arrive, so bystanders matter.

      Sessions run every second Saturday without booking.
  de:
    title: Feuerwache bietet kostenlose Kurse zur Wiederbelebung an
    teaser: Die 45 Minuten in Biesdorf stehen allen ab zwölf Jahren offen.
    body: |-
      Geübt werden Herzdruckmassage und der Umgang mit dem Defibrillator. Bis der Rettungswagen kommt, vergehen etwa zehn Minuten, deshalb zählt jede Hilfe.

      Die Kurse finden jeden zweiten Samstag ohne Anmeldung statt.

- id: parking-zone
  ageMinutes: 23000
  facts:
    category: politics
    district: reinickendorf
  en:
    title: Decision on Tegel parking zone is postponed
    teaser: Councillors want a second traffic count outside the holidays.
  de:
    title: Entscheidung über Parkzone in Tegel vertagt
    teaser: Die Bezirksverordneten verlangen eine zweite Verkehrszählung außerhalb der Ferien.

- id: rowing
  ageMinutes: 25000
  facts:
    category: community
    district: treptow-koepenick
    images: [kayak.svg]
  en:
    title: Grünau rowing club launches a boat for blind athletes
    teaser: Donations paid for the four-seater in just three months.
    body: |-
      A sighted cox steers while the crew keeps time by sound. Seven new members have already signed up.

      Trial sessions begin on the indoor machines.
  de:
    title: Grünauer Ruderverein tauft Boot für blinde Sportler
    teaser: Der Vierer war nach nur drei Monaten durch Spenden finanziert.
    body: |-
      Gesteuert wird von einer sehenden Person, den Takt hält die Crew nach Gehör. Sieben neue Mitglieder haben sich schon angemeldet.

      Das Probetraining beginnt am Ergometer.

- id: playground
  ageMinutes: 27000
  facts:
    category: city
    district: tempelhof-schoeneberg
  en:
    title: Friedenau's dragon playground is back
    teaser: Children helped to design the nine-metre climbing frame.
    body: |-
      The old wooden dragon had rotted. Its successor is made of robinia and has a slide for a tongue.

      A wheelchair swing and a water pump are new.
  de:
    title: Friedenaus Drachenspielplatz ist zurück
    teaser: Kinder haben das neun Meter lange Klettergerüst mitentworfen.
    body: |-
      Der alte Holzdrache war morsch. Sein Nachfolger ist aus Robinie und hat eine Rutsche als Zunge.

      Neu sind eine Rollstuhlschaukel und eine Wasserpumpe.

- id: river-steps
  ageMinutes: 29500
  facts:
    category: development
    district: mitte
    images: [museum-island.svg]
  en:
    title: Steps down to the Spree Canal get the go-ahead
    teaser: A broad stone staircase will offer seats by the water for 300 people.
    body: |-
      Heritage officials approved a narrower design that spares the historic wall. A lift will serve the lowest terrace.

      Swimming remains forbidden while water tests continue.
  de:
    title: Freitreppe am Spreekanal ist genehmigt
    teaser: Breite Steinstufen sollen 300 Menschen einen Platz am Wasser bieten.
    body: |-
      Der Denkmalschutz stimmte einem schmaleren Entwurf zu, der die historische Ufermauer schont. Zur untersten Ebene führt ein Aufzug.

      Baden bleibt verboten, solange die Wasserqualität untersucht wird.

- id: citizens-panel
  ageMinutes: 32000
  facts:
    category: politics
    district: pankow
  en:
    title: Citizens' panel presents 24 ideas for a cooler Pankow
    teaser: Fifty residents, chosen by lot, want shaded stops and fewer paved yards.
    body: |-
      The panel met on five Saturdays and heard from doctors, gardeners and planners. Its top request is a cool room in every neighbourhood.

      The district must answer each proposal in writing.
  de:
    title: Bürgerrat legt 24 Ideen für ein kühleres Pankow vor
    teaser: Fünfzig ausgeloste Menschen wünschen sich schattige Haltestellen und entsiegelte Höfe.
    body: |-
      Der Rat tagte an fünf Samstagen und hörte Fachleute aus Medizin, Gartenbau und Planung. Ganz oben steht ein kühler Raum in jedem Kiez.

      Der Bezirk muss jeden Vorschlag schriftlich beantworten.

- id: volunteer-day
  ageMinutes: 35000
  facts:
    category: community
  en:
    title: Record turnout for the city's volunteering weekend
    teaser: Some 14,000 people painted, planted and cooked at 480 projects.
    body: |-
      A third of them were volunteering for the first time. Animal shelters and school gardens filled their places fastest.

      Many projects are looking for regular help. [See the list](https://example.org/volunteering).
  de:
    title: Rekord beim Freiwilligen-Wochenende
    teaser: Rund 14.000 Menschen haben in 480 Projekten gestrichen, gepflanzt und gekocht.
    body: |-
      Ein Drittel war zum ersten Mal ehrenamtlich dabei. Am schnellsten ausgebucht waren Tierheime und Schulgärten.

      Viele Projekte suchen dauerhaft Hilfe. [Zur Liste](https://example.org/volunteering).

- id: street-lights
  ageMinutes: 38000
  facts:
    category: city
    district: lichtenberg
  en:
    title: Hohenschönhausen's park lights now follow you
    teaser: Sensors brighten the path ahead and dim it again to protect insects.
    body: |-
      The 64 lamps use a fifth of the power of the old ones. Their warm light points only at the ground.

      Biologists will count moths along the route for two summers.
  de:
    title: In Hohenschönhausen läuft das Parklicht jetzt mit
    teaser: Sensoren erhellen den Weg und dimmen ihn danach wieder, um Insekten zu schonen.
    body: |-
      Die 64 Leuchten brauchen ein Fünftel des bisherigen Stroms. Ihr warmes Licht fällt nur auf den Boden.

      Zwei Sommer lang werden an der Strecke Nachtfalter gezählt.

- id: rescue-station
  ageMinutes: 41000
  facts:
    category: public_safety
    district: spandau
  en:
    title: New rescue boat halves response times on the Havel
    teaser: Volunteers at Gatow can now reach the far bank in four minutes.
    body: |-
      The boat has a bow ramp for lifting people out of the water, and sonar for searches. The crew answered 160 calls last season.

      Most involved capsized dinghies and tired swimmers.
  de:
    title: Neues Rettungsboot halbiert die Anfahrt auf der Havel
    teaser: Die Ehrenamtlichen in Gatow erreichen das andere Ufer jetzt in vier Minuten.
    body: |-
      Das Boot hat eine Bugklappe zum Retten aus dem Wasser und ein Sonar für die Suche. In der vergangenen Saison gab es 160 Einsätze.

      Meist ging es um gekenterte Jollen und erschöpfte Badende.
