category: nightlife
subcategory: club
district: lichtenberg
lat: 52.49334
lng: 13.49187
address: Hauptstraße 15, 10317 Berlin
tags: [indoor, outdoor]
images: [turntables.svg]
sourceName: Sisyphos
sourceUrl: http://www.sisyphos-berlin.net
publishedAt: 2027-01-10
