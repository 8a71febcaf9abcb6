category: cinema
district: mitte
lat: 52.50894
lng: 13.37633
address: Potsdamer Platz, 10785 Berlin
startsAt: 2027-02-10
endsAt: 2027-02-21
tags: [indoor]
images: [film-festival.svg]
linkedPlaceIds: [zoo-palast]
sourceName: Berlinale
sourceUrl: https://www.berlinale.de/
publishedAt: 2027-01-10
