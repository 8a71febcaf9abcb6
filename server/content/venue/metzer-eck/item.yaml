category: nightlife
subcategory: pub
district: pankow
lat: 52.53178
lng: 13.41621
address: Metzer Straße 33, 10405 Berlin
openingHours: Mo-Fr 16:00-24:00; Sa 18:00-24:00
tags: [indoor]
images: [corner-pub.svg]
sourceName: Metzer Eck
sourceUrl: http://www.metzer-eck.de
publishedAt: 2027-01-10
