category: history
era: weimar
year: 1920
linkedPlaceIds: [rotes-rathaus]
images: [red-town-hall.svg]
sourceName: Der Tagesspiegel
sourceUrl: https://www.tagesspiegel.de/berlin/die-gruendung-grossberlins-vor-100-jahren-wie-berlin-ploetzlich-zur-metropole-wurde/25423470.html
sources:
  - name: Edition Luisenstadt
    url: https://berlingeschichte.de/stadtentwicklung/texte/4_12_grberges.htm
publishedAt: 2027-01-10
