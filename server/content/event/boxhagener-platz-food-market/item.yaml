category: market
district: friedrichshain-kreuzberg
lat: 52.51081
lng: 13.4597
address: Boxhagener Platz, 10245 Berlin
openingHours: Sa 09:00-15:30; PH off
tags: [free, outdoor, family]
images: [coffee-and-cake.svg]
linkedPlaceIds: [boxhagener-platz-flea-market]
sourceName: Wochenmarkt Boxhagener Platz
sourceUrl: http://boxhagenerplatz.org/
publishedAt: 2027-01-10
