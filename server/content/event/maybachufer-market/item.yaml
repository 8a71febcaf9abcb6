category: market
district: neukoelln
lat: 52.49524
lng: 13.42285
address: Maybachufer, 12047 Berlin
openingHours: Tu,Fr 11:00-18:30; PH off
tags: [free, outdoor]
images: [canal-bank.svg]
linkedPlaceIds: [ankerklause]
sourceName: diemarktplaner
sourceUrl: http://www.diemarktplaner.de/marktseite.html
publishedAt: 2027-01-10
