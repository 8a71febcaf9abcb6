category: historic_place
subcategory: wall_site
district: mitte
lat: 52.5353
lng: 13.38954
address: Bernauer Straße 111, 13355 Berlin
openingHours: Tu-Su 10:00-18:00
tags: [free, outdoor, indoor]
images: [wall-memorial.svg]
sourceName: Gedenkstätte Berliner Mauer
sourceUrl: https://www.berliner-mauer-gedenkstaette.de/
publishedAt: 2027-01-10
