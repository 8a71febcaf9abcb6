category: nightlife
subcategory: live_music
district: friedrichshain-kreuzberg
lat: 52.49922
lng: 13.44507
address: Cuvrystraße 7, 10997 Berlin
tags: [indoor]
images: [concert-stage.svg]
sourceName: Lido
sourceUrl: https://www.lido-berlin.de/
publishedAt: 2027-01-10
