category: culture
subcategory: theatre
district: lichtenberg
lat: 52.51699
lng: 13.4772
address: Parkaue 29, 10367 Berlin
tags: [indoor, family]
images: [pop-up-theatre.svg]
sourceName: Theater an der Parkaue
sourceUrl: https://www.parkaue.de/
publishedAt: 2027-01-10
