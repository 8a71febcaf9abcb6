category: nightlife
subcategory: bar
district: mitte
lat: 52.50137
lng: 13.36386
address: Potsdamer Straße 102, 10785 Berlin
openingHours: Su-Th 18:30-03:00, Fr-Sa 18:30-04:00
tags: [indoor]
images: [cocktail-bar.svg]
sourceName: Victoria Bar
sourceUrl: https://victoriabar.de/
publishedAt: 2027-01-10
