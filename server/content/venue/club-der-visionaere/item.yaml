category: nightlife
subcategory: club
district: friedrichshain-kreuzberg
lat: 52.4968
lng: 13.45048
address: Am Flutgraben 1, 12435 Berlin
tags: [outdoor]
images: [riverside-club.svg]
sourceName: Club der Visionaere
sourceUrl: https://clubdervisionaere.com/
publishedAt: 2027-01-10
