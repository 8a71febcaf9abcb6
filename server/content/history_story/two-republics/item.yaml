category: history
era: weimar
year: 1918
linkedPlaceIds: [reichstag, humboldt-forum]
images: [reichstag.svg, berlin-palace.svg]
sourceName: Berlin-Chronik
sourceUrl: https://www.berlin-chronik.de/1624/
publishedAt: 2027-01-10
