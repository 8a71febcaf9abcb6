category: nightlife
subcategory: bar
district: charlottenburg-wilmersdorf
lat: 52.50566
lng: 13.33769
address: Budapester Straße 40, 10787 Berlin
tags: [indoor, outdoor]
images: [monkey-bar.svg]
sourceName: Monkey Bar
sourceUrl: https://monkeybarberlin.de/
publishedAt: 2027-01-10
