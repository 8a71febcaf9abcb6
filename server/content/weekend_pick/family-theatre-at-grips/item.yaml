category: theatre
district: mitte
lat: 52.51867
lng: 13.34142
address: Altonaer Straße 22, 10557 Berlin
tags: [indoor, family]
images: [cabaret.svg]
linkedPlaceIds: [grips-theater, tiergarten]
sourceName: GRIPS Theater
sourceUrl: http://www.grips-theater.de
publishedAt: 2027-01-10
