category: market
district: neukoelln
lat: 52.49524
lng: 13.42285
address: Maybachufer, 12047 Berlin
openingHours: Sa 11:00-17:00; PH off
tags: [free, outdoor]
images: [craft-market.svg]
linkedPlaceIds: [ankerklause]
sourceName: Neuköllner Stoff
sourceUrl: http://www.neukoellner-stoff.de/
publishedAt: 2027-01-10
